import type {ReactElement} from 'react';
import type {ReturnDetail} from '../../../../models/returns';
import {EventList} from '../../orders/components/Timeline';
import {bareEventsOf} from '../statements';
import {stageLooks} from './ReturnStatus';

export function ReturnTimeline({
  request,
  copyable,
}: {
  request: ReturnDetail;
  copyable?: boolean;
}): ReactElement {
  const {trackingCode, stage} = request;
  return (
    <EventList
      copyable={copyable}
      events={bareEventsOf(request)}
      trackingCode={trackingCode}
      tone={stageLooks[stage].tone}
    />
  );
}
