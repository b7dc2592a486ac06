import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPhone} from '../../../models/fields';
import {formatVnd} from '../../../models/money';
import type {OrderFile} from '../../../models/operatorDesk';
import {formatMoment} from '../../../models/time';
import {Card, QueryView, Row, ScrollBody, Stack, Text} from '../../../src/components';
import {Delivery} from '../../../src/screens/orders/components/Delivery';
import {OrderLines} from '../../../src/screens/orders/components/OrderLines';
import {StatusBadge} from '../../../src/screens/orders/components/OrderStatus';
import {OrderTotals} from '../../../src/screens/orders/components/OrderTotals';
import {Timeline} from '../../../src/screens/orders/components/Timeline';
import {stageLooks} from '../../../src/screens/returns/components/ReturnStatus';
import {goTo} from '../../frame/address';
import {Column} from '../../frame/parts';
import {useOrderFileQuery} from './findApi';

export function OrderView({id}: {id: string}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'find'});
  return (
    <QueryView query={useOrderFileQuery({id})}>
      {order => (
        <ScrollBody>
          <Stack row wrap>
            <Text selectable role="heading" variant="title">
              {order.code}
            </Text>
            <StatusBadge status={order.status} />
          </Stack>
          <Stack row wrap align="flex-start">
            <Column>
              <Card>
                <Row
                  icon="account-outline"
                  title={formatPhone(order.buyerPhone) || t('deleted')}
                  subtitle={t('buyer')}
                  onPress={() => goTo('find', 'user', order.buyerId)}
                />
                <Row
                  icon="factory"
                  title={order.storeName}
                  subtitle={formatPhone(order.storePhone)}
                  onPress={() => goTo('find', 'user', order.ownerId, 'seller')}
                />
              </Card>
              <Card>
                <OrderLines items={order.items} />
              </Card>
              <OrderTotals order={order} />
              <Delivery order={order} />
            </Column>
            <Column>
              <Money order={order} />
              <Timeline order={order} />
            </Column>
          </Stack>
        </ScrollBody>
      )}
    </QueryView>
  );
}

function Money({
  order: {payments, refunds, returns, paymentMethod},
}: {
  order: OrderFile;
}): ReactElement {
  const {t} = useTranslation(['console', 'translation']);
  const none = <Text tone="muted">{t('find.none')}</Text>;
  return (
    <>
      {paymentMethod !== 'cod' && (
        <Card label={t('find.payments')}>
          {payments.map(({id, channel, status, amount, receivedVnd, reference, createdAt}) => (
            <Row
              key={id}
              icon={channel === 'transfer' ? 'bank-outline' : 'wallet-outline'}
              tone={status === 'paid' ? 'success' : 'muted'}
              title={t('find.received', {
                received: formatVnd(receivedVnd),
                amount: formatVnd(amount),
              })}
              subtitle={`${t(`find.payment.${status}`)} · ${reference} · ${formatMoment(createdAt)}`}
            />
          ))}
          {payments.length === 0 && none}
        </Card>
      )}
      <Card label={t('find.returns')}>
        {returns.map(({id, stage, refundVnd, createdAt}) => (
          <Row
            key={id}
            {...stageLooks[stage]}
            title={`${formatVnd(refundVnd)} · ${t(`translation:returns.stage.${stage}`)}`}
            subtitle={formatMoment(createdAt)}
          />
        ))}
        {returns.length === 0 && none}
      </Card>
      <Card label={t('translation:refunds.title')}>
        {refunds.map(({id, amountVnd, status, waitingFor, paidAt}) => (
          <Row
            key={id}
            icon="cash-refund"
            tone={paidAt ? 'success' : 'gold'}
            title={`${formatVnd(amountVnd)} · ${t(`find.refund.${status}`)}`}
            subtitle={
              paidAt
                ? formatMoment(paidAt)
                : waitingFor
                  ? t(`transfers.waitingFor.${waitingFor}`)
                  : undefined
            }
          />
        ))}
        {refunds.length === 0 && none}
      </Card>
    </>
  );
}
