import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {startUpRoute, type StartUpStep, startUpSteps} from '../../models/startUp';
import {Card, type IconName, Meter, Row, Sheet, Stack, Text} from '../../src/components';
import {api} from '../../src/services';
import {query} from '../../src/services/endpoints';
import {goTo} from '../frame/address';
import {keptFresh} from '../frame/useQueues';
import type {startUp} from '../locales/startUp.vi';

const {useStartUpQuery} = api.injectEndpoints({
  endpoints: build => ({startUp: query(build, startUpRoute)}),
});

type Setting = keyof typeof startUp.settings;

/** A step is taken on a page of the console, or in the server's settings. */
const ways: Record<StartUpStep, {icon: IconName; page?: string[]; settings?: Setting[]}> = {
  https: {icon: 'lock-outline', settings: ['PUBLIC_URL']},
  shipping: {icon: 'truck-outline', page: ['shipping']},
  bankAccount: {
    icon: 'bank-outline',
    settings: ['BANK_BIN', 'BANK_ACCOUNT_NUMBER', 'BANK_ACCOUNT_HOLDER'],
  },
  transfers: {icon: 'clock-outline', page: ['bank', 'hours']},
  appStores: {icon: 'cellphone-arrow-down', settings: ['PLAY_STORE_URL', 'APP_STORE_URL']},
  appLinks: {icon: 'link-variant', settings: ['ANDROID_CERT_SHA256', 'APPLE_TEAM_ID']},
  firstStore: {icon: 'store-check-outline', page: ['stores', 'pending']},
  firstProduct: {icon: 'tag-plus-outline', page: ['stores', 'approved']},
};

/** Shows nothing once all is set. */
export function StartUpList(): ReactElement | null {
  const {t} = useTranslation('console', {keyPrefix: 'startUp'});
  const {data} = useStartUpQuery(undefined, {...keptFresh, refetchOnMountOrArgChange: true});
  const [opened, setOpened] = useState<StartUpStep>();
  if (!data?.unset.length) {
    return null;
  }
  const total = startUpSteps.length;
  const done = total - data.unset.length;
  return (
    <Card role="region" aria-label={t('title')}>
      <Stack row wrap justify="space-between">
        <Text role="heading" variant="heading">
          {t('title')}
        </Text>
        <Text variant="chip" tone="muted">
          {t('progress', {done, total})}
        </Text>
      </Stack>
      <Meter share={done / total} tone="success" />
      {data.unset.map(step => {
        const {icon, page} = ways[step];
        return (
          <Row
            key={step}
            icon={icon}
            tone="gold"
            title={t(`steps.${step}.title`)}
            subtitle={t(`steps.${step}.blocks`)}
            onPress={() => (page ? goTo(...page) : setOpened(step))}
          />
        );
      })}
      {opened && (
        <Sheet visible title={t(`steps.${opened}.title`)} onClose={() => setOpened(undefined)}>
          <Text tone="muted">{t('inSettings')}</Text>
          {ways[opened].settings?.map(name => (
            <Card key={name}>
              <Text selectable variant="strong">
                {name}
              </Text>
              <Text variant="caption" tone="muted">
                {t(`settings.${name}`)}
              </Text>
            </Card>
          ))}
        </Sheet>
      )}
    </Card>
  );
}
