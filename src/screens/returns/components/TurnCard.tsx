import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Side} from '../../../../models/orderFlow';
import type {ReturnStage} from '../../../../models/returnFlow';
import type {ReturnDetail} from '../../../../models/returns';
import {Badge, Divider, EventCard, Meter, Stack, Text} from '../../../components';
import {type TimedQuery, useServerNow} from '../../../hooks/useServerNow';
import {timeLeft} from '../timeLeft';
import {stageLooks, turnOf} from './ReturnStatus';

const steps = ['review', 'send', 'check', 'refund'] as const;

/** How many steps are behind a return. A half is the one under way. */
const stepsDone: Partial<Record<ReturnStage, number>> = {
  with_seller: 0.5,
  with_operator: 0.5,
  to_send: 1.2,
  on_its_way: 1.6,
  arrived: 2.5,
  parcel_disputed: 2.5,
  refund_due: 3.5,
  refunded: 4,
};

interface Props {
  request: ReturnDetail;
  side: Side;
  query: TimedQuery;
}

/** Where a return stands, who must act next and by when. */
export function TurnCard({request, side, query}: Props): ReactElement {
  const {t} = useTranslation();
  const now = useServerNow(query);
  const {stage, events} = request;
  const look = stageLooks[stage];
  const done = stepsDone[stage];
  const turn = turnOf(t, request, side);
  const meaning =
    stage === 'closed' ? events.at(-1)?.description : t(`returns.meaning.${side}.${stage}`);
  return (
    <EventCard
      {...look}
      title={t(`returns.stage.${stage}`)}
      subtitle={stage === 'refund_due' && turn?.isMine ? t('returns.needsAccount') : meaning}>
      {done !== undefined && (
        <Stack row gap={4} align="flex-start" aria-hidden>
          {steps.map((step, index) => (
            <Stack key={step} fill gap={4}>
              <Meter share={done - index} tone={look.tone} />
              <Text center variant="tab" tone={done > index ? 'text' : 'muted'}>
                {t(`returns.steps.${step}`)}
              </Text>
            </Stack>
          ))}
        </Stack>
      )}
      {turn && (
        <>
          <Divider />
          <Stack gap={0}>
            <Stack row wrap gap={4} justify="space-between">
              <Text variant="strong">{turn.who}</Text>
              <Badge
                sentence
                icon="clock-outline"
                tone={turn.isMine ? 'gold' : 'text'}
                label={timeLeft(t, turn.deadline, now)}
              />
            </Stack>
            <Text variant="caption" tone="muted">
              {turn.by}
            </Text>
          </Stack>
        </>
      )}
    </EventCard>
  );
}
