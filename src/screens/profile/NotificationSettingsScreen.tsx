import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {channels, optionalTopics} from '../../../models/noticeTopics';
import type {NoticeSwitch} from '../../../models/preferences';
import {
  Card,
  Checkbox,
  Divider,
  EventCard,
  Label,
  QueryView,
  Row,
  ScrollBody,
  Stack,
  Text,
} from '../../components';
import {useOnline} from '../../context/ConnectivityContext';
import {useAttempt} from '../../hooks/useAttempt';
import {useUser} from '../../hooks/useStore';
import {AppScreen} from '../../navigations/AppScreen';
import {usePreferencesQuery, useSwitchNoticesMutation} from '../../services/preferencesApi';
import {EmailRow} from './components/EmailRow';

export function NotificationSettingsScreen(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'profile.notices'});
  const user = useUser();
  const query = usePreferencesQuery();
  const topics = optionalTopics.filter(
    topic => !['sales', 'stock'].includes(topic) || user?.roles.includes('seller'),
  );
  return (
    <AppScreen title={t('title')} savedAt={query.fulfilledTimeStamp}>
      <QueryView query={query}>
        {({muted}) => (
          <ScrollBody onRefresh={query.refetch}>
            <Card>
              <EmailRow />
            </Card>
            <Card>
              <Stack row gap={0} justify="flex-end">
                {channels.map(channel => (
                  <View key={channel} style={styles.column}>
                    <Label>{t(`channels.${channel}`)}</Label>
                  </View>
                ))}
              </Stack>
              {topics.map(topic => (
                <Fragment key={topic}>
                  <Divider />
                  <Row
                    {...t(`topics.${topic}`, {returnObjects: true})}
                    trailing={
                      <Stack row gap={0}>
                        {channels.map(channel => (
                          <Tick key={channel} topic={topic} channel={channel} muted={muted} />
                        ))}
                      </Stack>
                    }
                  />
                </Fragment>
              ))}
            </Card>
            <Text center variant="caption" tone="muted">
              {t('quietHint')}
            </Text>
            <EventCard
              icon="shield-check-outline"
              tone="success"
              {...t('topics.security', {returnObjects: true})}
            />
          </ScrollBody>
        )}
      </QueryView>
    </AppScreen>
  );
}

function Tick({topic, channel, muted}: NoticeSwitch & {muted: NoticeSwitch[]}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'profile.notices'});
  const attempt = useAttempt();
  const online = useOnline();
  const reachable = !!useUser()?.email || channel !== 'email';
  const [switchNotices, {isLoading}] = useSwitchNoticesMutation();
  return (
    <View style={styles.column}>
      <Checkbox
        label={`${t(`topics.${topic}.title`)}, ${t(`channels.${channel}`)}`}
        checked={reachable && !muted.some(off => off.topic === topic && off.channel === channel)}
        disabled={!online || !reachable || isLoading}
        onChange={on => attempt(() => switchNotices({topic, channel, on}).unwrap())}
      />
    </View>
  );
}

const styles = StyleSheet.create({column: {width: 54, alignItems: 'center'}});
