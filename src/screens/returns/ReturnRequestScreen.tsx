import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, QueryView} from '../../components';
import {useToast} from '../../context/ToastContext';
import {draftChanged, draftDropped} from '../../features/returnDraftsSlice';
import {useServerNow} from '../../hooks/useServerNow';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useOrderQuery} from '../../services/ordersApi';
import {RequestForm} from './request/RequestForm';
import {canReturn, describeWindow} from './returnWindow';

export function ReturnRequestScreen({
  route: {params},
  navigation,
}: ScreenProps<'ReturnRequest'>): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const query = useOrderQuery({id: params.orderId});
  const now = useServerNow(query);
  const draft = useAppSelector(state => state.returnDrafts[params.orderId]);
  const [attempt, setAttempt] = useState(0);
  // Once on show, the form stays when the window ends, and says so.
  const [begun, setBegun] = useState(false);
  if (!begun && query.currentData && canReturn(query.currentData, now)) {
    setBegun(true);
  }

  function startOver(): void {
    dispatch(draftDropped(params.orderId));
    setAttempt(count => count + 1);
    if (draft) {
      toast.info(t('returnForm.discarded'), {
        label: t('common.undo'),
        onPress() {
          dispatch(draftChanged({orderId: params.orderId, draft}));
          setAttempt(count => count + 1);
        },
      });
    }
  }

  function follow(id: string): void {
    dispatch(draftDropped(params.orderId));
    navigation.replace('Return', {id});
  }

  return (
    <AppScreen title={t('returns.one')} savedAt={query.fulfilledTimeStamp}>
      <QueryView query={query}>
        {order => {
          const {icon, title, subtitle} = describeWindow(t, order, now);
          return begun ? (
            <RequestForm
              key={`${order.id} ${attempt}`}
              order={order}
              now={now}
              onSent={follow}
              onStartOver={startOver}
            />
          ) : (
            <EmptyState
              icon={icon}
              title={title}
              message={subtitle}
              action={{
                label: t('returnForm.backToOrder'),
                onPress: () => navigation.popTo('Order', {id: order.id}),
              }}
            />
          );
        }}
      </QueryView>
    </AppScreen>
  );
}
