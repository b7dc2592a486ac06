import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {useCall} from '../../hooks/useCall';
import type {ScreenProps} from '../../navigations/routes';
import {useOrderQuery} from '../../services/ordersApi';
import {
  useAppealReturnMutation,
  useReturnQuery,
  useWithdrawReturnMutation,
} from '../../services/returnsApi';
import {PlainSheet, ReasonSheet} from './components/actionSheets';
import {type ActionProps, ReturnActions} from './components/ReturnActions';
import {ReturnFrame} from './components/ReturnFrame';

export function ReturnScreen({route}: ScreenProps<'Return'>): ReactElement {
  return (
    <ReturnFrame side="buyer" query={useReturnQuery({id: route.params.id})}>
      {request => (
        <ReturnActions request={request} sheets={{withdraw: WithdrawSheet, appeal: AppealSheet}}>
          {request.actions.includes('withdraw') && <CallFactory orderId={request.orderId} />}
        </ReturnActions>
      )}
    </ReturnFrame>
  );
}

function CallFactory({orderId}: {orderId: string}): ReactElement {
  const {t} = useTranslation();
  const call = useCall();
  const phone = useOrderQuery({id: orderId}, {refetchOnMountOrArgChange: false}).data?.storePhone;
  return (
    <Button
      fill
      variant="outline"
      label={t('orders.callFactory')}
      disabled={!phone}
      onPress={() => phone && call(phone)}
    />
  );
}

function WithdrawSheet({id, sheet, follow}: ActionProps): ReactElement {
  const [withdraw] = useWithdrawReturnMutation();
  return <PlainSheet {...sheet} send={() => follow(withdraw({id}))} />;
}

function AppealSheet({id, sheet, follow}: ActionProps): ReactElement {
  const {t} = useTranslation();
  const [appeal] = useAppealReturnMutation();
  return (
    <ReasonSheet
      {...sheet}
      placeholder={t('returns.actions.appeal.placeholder')}
      send={reason => follow(appeal({id, reason}))}
    />
  );
}
