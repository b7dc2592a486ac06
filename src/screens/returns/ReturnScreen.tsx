import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigations/routes';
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
        <ReturnActions request={request} sheets={{withdraw: WithdrawSheet, appeal: AppealSheet}} />
      )}
    </ReturnFrame>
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
