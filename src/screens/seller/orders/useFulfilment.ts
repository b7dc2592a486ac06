import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import type {Order} from '../../../../models/orders';
import type {OrderBatch} from '../../../../models/shipping';
import type {Action} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {
  useAcceptOrdersMutation,
  useHandOverOrdersMutation,
  useLabelLinkMutation,
} from '../../../services/sellerOrdersApi';
import {failureText} from '../../../utils/failureText';

interface Setback {
  order: Order;
  step: 'accept' | 'print' | 'handOver';
  why: string;
}

export interface Report {
  title: string;
  setbacks: Setback[];
  openLabels?: Action;
}

type Step = (orders: Order[]) => Promise<void>;

export interface Fulfilment {
  acceptAndPrint: Step;
  print: Step;
  handOver: Step;
  /** Of the last step, if it did not go through for every order. */
  report?: Report;
  closeReport: () => void;
  /** Those being handed in at a counter, whose codes are asked for. */
  handingIn?: Order[];
  closeHandIn: () => void;
}

function isBooked({trackingCode, atCounter}: Order): boolean {
  return atCounter || trackingCode !== null;
}

function refusedIn({refused}: OrderBatch, orders: Order[], step: Setback['step']): Setback[] {
  return orders.flatMap(order =>
    refused.filter(({id}) => id === order.id).map(({message}) => ({order, step, why: message})),
  );
}

/** The steps that take one order, or many, from pending to the carrier. */
export function useFulfilment(onMoved?: (orders: Order[]) => void): Fulfilment {
  const {t} = useTranslation('translation', {keyPrefix: 'sellerOrders'});
  const toast = useToast();
  const [acceptOrders] = useAcceptOrdersMutation();
  const [linkToLabels] = useLabelLinkMutation();
  const [handOverOrders] = useHandOverOrdersMutation();
  const [report, setReport] = useState<Report>();
  const [handingIn, setHandingIn] = useState<Order[]>();
  const idsOf = (orders: Order[]): {ids: string[]} => ({ids: orders.map(({id}) => id)});

  function tell(outcome: Report): void {
    if (outcome.setbacks.length > 0) {
      return setReport(outcome);
    }
    // A browser may silently block a page that opens so long after the tap, so the toast offers it too.
    toast.success(outcome.title, outcome.openLabels);
    outcome.openLabels?.onPress();
  }

  async function open(url: string): Promise<void> {
    try {
      await Linking.openURL(url);
    } catch {
      toast.error(t('noViewer'));
    }
  }

  async function fetchLabels(orders: Order[]): Promise<Omit<Report, 'title'>> {
    const booked = orders.filter(isBooked);
    // One parcel that the carrier will not book must not hold back the others' labels.
    const asked = booked.length > 0 ? booked : orders;
    const {data, error} = asked.length > 0 ? await linkToLabels(idsOf(asked)) : {};
    return {
      setbacks: orders
        .filter(order => !data || !asked.includes(order))
        .map(order => ({
          order,
          step: 'print',
          why: isBooked(order) ? failureText(error) : t('unbooked'),
        })),
      openLabels: data && {
        label: t('openLabels', {count: asked.length}),
        onPress: () => open(data.url),
      },
    };
  }

  function titleOf({done}: OrderBatch, step: 'accepted' | 'handedOver'): string {
    return done.length > 0 ? t(step, {count: done.length}) : t('nothingDone');
  }

  async function giveToCourier(orders: Order[]): Promise<void> {
    const {data, error} = await handOverOrders(idsOf(orders));
    if (!data) {
      return toast.error(failureText(error));
    }
    onMoved?.(data.done);
    tell({title: titleOf(data, 'handedOver'), setbacks: refusedIn(data, orders, 'handOver')});
  }

  return {
    async acceptAndPrint(orders) {
      const {data, error} = await acceptOrders(idsOf(orders));
      if (!data) {
        return toast.error(failureText(error));
      }
      onMoved?.(data.done);
      const {setbacks, openLabels} = await fetchLabels(data.done);
      tell({
        title: titleOf(data, 'accepted'),
        setbacks: [...refusedIn(data, orders, 'accept'), ...setbacks],
        openLabels,
      });
    },
    async print(orders) {
      const labels = await fetchLabels(orders);
      tell({title: t(labels.openLabels ? 'labelsReady' : 'nothingDone'), ...labels});
    },
    async handOver(orders) {
      const collected = orders.filter(({atCounter}) => !atCounter);
      if (collected.length > 0) {
        await giveToCourier(collected);
      }
      if (collected.length < orders.length) {
        setHandingIn(orders.filter(({atCounter}) => atCounter));
      }
    },
    handingIn,
    closeHandIn: () => setHandingIn(undefined),
    report,
    closeReport: () => setReport(undefined),
  };
}
