import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatVnd, groupDigits} from '../../models/money';
import {type DayFigures, todayRoute} from '../../models/operatorDesk';
import {formatMoment} from '../../models/time';
import {
  Badge,
  Card,
  type IconName,
  QueryView,
  Row,
  ScrollBody,
  SectionHeading,
  Stack,
  StatCard,
  Text,
} from '../../src/components';
import {api} from '../../src/services';
import {query} from '../../src/services/endpoints';
import type {Accent} from '../../src/utils/theme';
import {goTo} from '../frame/address';
import {keptFresh, useQueues} from '../frame/useQueues';
import {queuePages} from './queuePages';
import {StartUpList} from './StartUpList';

const {useTodayQuery} = api.injectEndpoints({
  endpoints: build => ({today: query(build, todayRoute)}),
});

const figures: {name: keyof DayFigures; icon: IconName; tone: Accent; format: typeof formatVnd}[] =
  [
    {name: 'orders', icon: 'receipt-text-outline', tone: 'primary', format: groupDigits},
    {name: 'salesVnd', icon: 'trending-up', tone: 'success', format: formatVnd},
    {name: 'receivedVnd', icon: 'bank-transfer-in', tone: 'success', format: formatVnd},
    {name: 'users', icon: 'account-plus-outline', tone: 'primary', format: groupDigits},
    {name: 'memberships', icon: 'crown-outline', tone: 'gold', format: groupDigits},
    {name: 'posts', icon: 'forum-outline', tone: 'primary', format: groupDigits},
  ];

export function TodayPage(): ReactElement {
  const {t} = useTranslation('console');
  const queues = useQueues();
  return (
    <QueryView query={useTodayQuery(undefined, keptFresh)}>
      {({now, today, yesterday}) => (
        <ScrollBody>
          <StartUpList />
          <Text variant="chip" tone="muted">
            {t('today.until', {moment: formatMoment(now)})}
          </Text>
          <Stack row wrap align="stretch">
            {figures.map(({name, format, ...look}) => (
              <Stack key={name} row style={styles.figure}>
                <StatCard
                  {...look}
                  label={t(`today.figures.${name}`)}
                  value={format(today[name])}
                  footer={{label: t('today.yesterday'), value: format(yesterday[name])}}
                />
              </Stack>
            ))}
          </Stack>
          <SectionHeading title={t('today.waiting')} />
          <QueryView query={queues}>
            {counts => (
              <Card>
                {queuePages.map(({path, title, icon, queue}) => (
                  <Row
                    key={path}
                    icon={icon}
                    tone={counts[queue] > 0 ? 'gold' : 'muted'}
                    title={t(title)}
                    trailing={
                      counts[queue] > 0 ? (
                        <Badge
                          sentence
                          tone="gold"
                          label={t('today.count', {number: groupDigits(counts[queue])})}
                        />
                      ) : (
                        <Text variant="caption" tone="muted">
                          {t('today.clear')}
                        </Text>
                      )
                    }
                    onPress={() => goTo(path)}
                  />
                ))}
              </Card>
            )}
          </QueryView>
        </ScrollBody>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({figure: {flexGrow: 1, flexBasis: '30%', minWidth: 136}});
