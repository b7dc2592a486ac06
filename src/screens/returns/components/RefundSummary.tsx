import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {maskedAccount} from '../../../../models/bankAccounts';
import {formatVnd} from '../../../../models/money';
import {subtotalOf} from '../../../../models/pricing';
import type {ReturnDetail} from '../../../../models/returns';
import {KeyValue} from '../../../components';

/** Lines of a card: what is refunded, beside what was asked if that was more. */
export function RefundSummary({request}: {request: ReturnDetail}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'returns.refund'});
  const {status, refundAccount} = request;
  const asked = subtotalOf(request.items);
  const granted = status === 'rejected' ? 0 : request.refundVnd;
  return (
    <>
      {granted < asked && <KeyValue label={t('asked')} value={formatVnd(asked)} />}
      <KeyValue
        strong
        label={t('title')}
        value={formatVnd(granted)}
        tone={status === 'refunded' ? 'success' : 'text'}
      />
      {refundAccount && granted > 0 && (
        <KeyValue label={t('account')} value={maskedAccount(refundAccount)} />
      )}
    </>
  );
}
