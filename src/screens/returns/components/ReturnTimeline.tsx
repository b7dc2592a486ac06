import type {ReactElement} from 'react';
import type {ReturnDetail} from '../../../../models/returns';
import {EventList} from '../../orders/components/Timeline';
import {stageLooks} from './ReturnStatus';

export function ReturnTimeline({
  request,
  copyable,
}: {
  request: ReturnDetail;
  copyable?: boolean;
}): ReactElement {
  const {events, trackingCode, stage} = request;
  return (
    <EventList
      copyable={copyable}
      events={events}
      trackingCode={trackingCode}
      tone={stageLooks[stage].tone}
    />
  );
}
