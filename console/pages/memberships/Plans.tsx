import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatVnd} from '../../../models/money';
import {
  LONGEST_PLAN_YEARS,
  LOWEST_YEARLY_PRICE,
  type PlanInput,
} from '../../../models/operatorMemberships';
import {COMMISSION_PERCENT, COMMISSION_WAIT_DAYS} from '../../../models/referrals';
import {
  Badge,
  Card,
  ErrorNotice,
  QueryView,
  Row,
  ScrollBody,
  SwitchRow,
} from '../../../src/components';
import {useMembershipSettingsQuery, useSwitchReferralsMutation} from './membershipsApi';
import {PlanSheet} from './PlanSheet';

const lengths = Array.from({length: LONGEST_PLAN_YEARS}, (_, at) => at + 1);

export function Plans(): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'memberships'});
  const [editing, setEditing] = useState<PlanInput>();
  const [switchReferrals, {error, isLoading}] = useSwitchReferralsMutation();
  return (
    <QueryView query={useMembershipSettingsQuery()}>
      {({plans, referralsOn}) => (
        <ScrollBody>
          <Card label={t('plans.title')} style={styles.card}>
            {lengths.map(years => {
              const plan = plans.find(one => one.years === years);
              return (
                <Row
                  key={years}
                  icon={plan ? 'crown' : 'plus'}
                  tone={plan?.onSale ? 'gold' : 'muted'}
                  title={t('plan', {count: years})}
                  subtitle={plan ? formatVnd(plan.priceVnd) : t('plans.add')}
                  trailing={
                    plan && (
                      <Badge
                        tone={plan.onSale ? 'success' : 'text'}
                        label={t(plan.onSale ? 'plans.onSale' : 'plans.withdrawn')}
                      />
                    )
                  }
                  onPress={() =>
                    setEditing(plan ?? {years, priceVnd: years * LOWEST_YEARLY_PRICE, onSale: true})
                  }
                />
              );
            })}
          </Card>
          <Card style={styles.card}>
            <SwitchRow
              icon="hand-coin-outline"
              title={t('referrals.title')}
              subtitle={t(referralsOn ? 'referrals.on' : 'referrals.off', {
                percent: COMMISSION_PERCENT,
                days: COMMISSION_WAIT_DAYS,
              })}
              checked={referralsOn}
              disabled={isLoading}
              onChange={on => switchReferrals({on})}
            />
            <ErrorNotice error={error} />
          </Card>
          {editing && <PlanSheet plan={editing} onClose={() => setEditing(undefined)} />}
        </ScrollBody>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({card: {maxWidth: 640, padding: 18}});
