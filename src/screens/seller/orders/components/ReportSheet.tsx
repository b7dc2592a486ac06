import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EventCard, Sheet} from '../../../../components';
import type {Fulfilment} from '../useFulfilment';

/** Names each order that a step left behind, and why. */
export function ReportSheet({
  fulfilment: {report, closeReport},
}: {
  fulfilment: Fulfilment;
}): ReactElement | null {
  const {t} = useTranslation();
  return report ? (
    <Sheet
      visible
      title={report.title}
      onClose={closeReport}
      footer={
        <>
          <Button
            fill
            variant="outline"
            label={t('sellerOrders.understood')}
            onPress={closeReport}
          />
          {report.openLabels && <Button fill {...report.openLabels} />}
        </>
      }>
      {report.setbacks.map(({order, step, why}) => (
        <EventCard
          key={order.id}
          icon={step === 'print' ? 'printer-alert' : 'alert-circle-outline'}
          tone={step === 'print' ? 'gold' : 'danger'}
          title={t(`sellerOrders.setbacks.${step}`, {code: order.code})}
          subtitle={why}
        />
      ))}
    </Sheet>
  ) : null;
}
