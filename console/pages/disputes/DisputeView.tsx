import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';
import type {Dispute} from '../../../models/disputes';
import {formatPhone} from '../../../models/fields';
import type {ReturnActor} from '../../../models/returnFlow';
import {
  Card,
  Divider,
  QueryView,
  Row,
  ScrollBody,
  SectionHeading,
  Stack,
  Text,
} from '../../../src/components';
import {OrderLines} from '../../../src/screens/orders/components/OrderLines';
import {OrderTotals} from '../../../src/screens/orders/components/OrderTotals';
import {Timeline} from '../../../src/screens/orders/components/Timeline';
import {RefundSummary} from '../../../src/screens/returns/components/RefundSummary';
import {StageBadge, turnOf} from '../../../src/screens/returns/components/ReturnStatus';
import {ReturnTimeline} from '../../../src/screens/returns/components/ReturnTimeline';
import {StatementView} from '../../../src/screens/returns/components/StatementView';
import {statementsOf} from '../../../src/screens/returns/statements';
import {goTo} from '../../frame/address';
import {BackHeading} from '../../frame/parts';
import {useDisputeQuery} from './disputesApi';
import {Rulings} from './Rulings';

export function DisputeView({id, onBack}: {id: string; onBack: () => void}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'disputes'});
  return (
    <QueryView query={useDisputeQuery({id})}>
      {dispute => (
        <>
          <ScrollBody>
            <Heading dispute={dispute} onBack={onBack} />
            {dispute.events.some(event => event.code.startsWith('ruled_')) && (
              <Stack row>
                <Party dispute={dispute} by="operator" label={t('decision')} />
              </Stack>
            )}
            <Stack row wrap align="stretch">
              <Party
                dispute={dispute}
                by="buyer"
                label={t('buyer', {phone: formatPhone(dispute.buyerPhone)})}
              />
              <Party
                dispute={dispute}
                by="seller"
                label={t('seller', {phone: formatPhone(dispute.order.storePhone)})}
              />
            </Stack>
            <Stack row wrap align="flex-start">
              <Stack style={styles.column}>
                <SectionHeading title={t('theReturn')} />
                <Card>
                  <OrderLines items={dispute.items} />
                  <Divider />
                  <RefundSummary request={dispute} />
                </Card>
                <ReturnTimeline request={dispute} />
              </Stack>
              <Stack style={styles.column}>
                <SectionHeading title={t('theOrder')} />
                <Card>
                  <OrderLines items={dispute.order.items} />
                  <Divider />
                  <Row
                    icon="text-box-search-outline"
                    title={t('openOrder')}
                    onPress={() => goTo('find', 'order', dispute.order.id)}
                  />
                </Card>
                <Timeline order={dispute.order} />
                <OrderTotals order={dispute.order} />
              </Stack>
            </Stack>
          </ScrollBody>
          {dispute.rulings.length > 0 && <Rulings dispute={dispute} />}
        </>
      )}
    </QueryView>
  );
}

function Heading({dispute, onBack}: {dispute: Dispute; onBack: () => void}): ReactElement {
  const {t} = useTranslation();
  const turn = turnOf(t, dispute, 'operator');
  return (
    <BackHeading
      title={`${dispute.orderCode} · ${dispute.storeName}`}
      subtitle={turn ? `${turn.who} · ${turn.by}` : undefined}
      onBack={onBack}>
      <StageBadge stage={dispute.stage} />
    </BackHeading>
  );
}

interface PartyProps {
  dispute: Dispute;
  by: ReturnActor;
  label: string;
}

function Party({dispute, by, label}: PartyProps): ReactElement {
  const {t} = useTranslation();
  const {t: own} = useTranslation('console');
  const said = statementsOf(t, dispute).filter(statement => statement.by === by);
  return (
    <Card role="region" aria-label={label} label={label} style={styles.column}>
      {said.map((statement, index) => (
        <Fragment key={statement.title}>
          {index > 0 && <Divider />}
          <StatementView
            statement={statement}
            photoSize={138}
            onOpenPhoto={url => Linking.openURL(url)}
          />
        </Fragment>
      ))}
      {said.length === 0 && <Text tone="muted">{own('disputes.silent')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({column: {flexGrow: 1, flexShrink: 1, flexBasis: 360}});
