import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../navigations/routes';
import {
  useApproveReturnMutation,
  useRejectReturnMutation,
  useSellerReturnQuery,
} from '../../../services/sellerReturnsApi';
import {PlainSheet, ReasonSheet} from '../../returns/components/actionSheets';
import {type ActionProps, ReturnActions} from '../../returns/components/ReturnActions';
import {ReturnFrame} from '../../returns/components/ReturnFrame';
import {DisputeSheet} from './components/DisputeSheet';
import {ReceiveSheet, RestockSheet} from './components/ReceiveSheet';

const sheets = {
  approve: ApproveSheet,
  reject: RejectSheet,
  receive: ReceiveSheet,
  restock: RestockSheet,
  dispute: DisputeSheet,
};

export function SellerReturnScreen({route}: ScreenProps<'SellerReturn'>): ReactElement {
  return (
    <ReturnFrame side="seller" query={useSellerReturnQuery({id: route.params.id})}>
      {request => <ReturnActions request={request} sheets={sheets} />}
    </ReturnFrame>
  );
}

function ApproveSheet({id, sheet, follow}: ActionProps): ReactElement {
  const [approve] = useApproveReturnMutation();
  return <PlainSheet {...sheet} send={() => follow(approve({id}))} />;
}

function RejectSheet({id, sheet, follow}: ActionProps): ReactElement {
  const {t} = useTranslation();
  const [reject] = useRejectReturnMutation();
  return (
    <ReasonSheet
      {...sheet}
      placeholder={t('returns.actions.reject.placeholder')}
      send={reason => follow(reject({id, reason}))}
    />
  );
}
