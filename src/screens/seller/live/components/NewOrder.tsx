import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LiveSummary} from '../../../../../models/lives';
import {formatVnd} from '../../../../../models/money';
import {SECOND} from '../../../../../models/time';
import {Notice} from '../../../../components';

const SHOWN_FOR = 8 * SECOND;

/** Shows an order for long enough to thank its buyer on air. */
export function NewOrder({summary}: {summary: LiveSummary}): ReactElement | null {
  const {t} = useTranslation();
  const [order] = summary.latestOrders;
  const newest = order?.createdAt ?? '';
  const [seenUpTo, setSeenUpTo] = useState(newest);
  useEffect(() => {
    const timer = setTimeout(() => setSeenUpTo(newest), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [newest]);
  return order && newest > seenUpTo ? (
    <Notice
      icon="receipt-text-plus-outline"
      tone="success"
      text={t('goLive.ordered', {
        name: order.buyerName || t('live.nameless'),
        amount: formatVnd(order.subtotal),
      })}
    />
  ) : null;
}
