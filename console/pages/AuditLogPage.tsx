import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatPhone} from '../../models/fields';
import {auditLogRoute, type AuditAction, type AuditEntry} from '../../models/operator';
import {formatMoment} from '../../models/time';
import {
  Card,
  EmptyState,
  IconTile,
  PagedList,
  Stack,
  Text,
  type IconName,
} from '../../src/components';
import {api} from '../../src/services';
import {pagedQuery} from '../../src/services/endpoints';
import type {Accent} from '../../src/utils/theme';

const {useAuditLogInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({auditLog: pagedQuery(build, auditLogRoute)}),
});

const looks: Record<AuditAction, {name: IconName; tone: Accent}> = {
  operator_added: {name: 'account-key-outline', tone: 'primary'},
  operator_removed: {name: 'account-off-outline', tone: 'gold'},
  store_statement_exported: {name: 'file-table-outline', tone: 'primary'},
  store_approved: {name: 'store-check-outline', tone: 'success'},
  store_suspended: {name: 'store-off-outline', tone: 'danger'},
  transfer_started: {name: 'bank-transfer-out', tone: 'primary'},
  transfers_exported: {name: 'file-download-outline', tone: 'primary'},
  transfer_paid: {name: 'bank-check', tone: 'success'},
  transfer_failed: {name: 'bank-remove', tone: 'danger'},
  plan_offered: {name: 'tag-outline', tone: 'primary'},
  plan_withdrawn: {name: 'tag-off-outline', tone: 'gold'},
  referrals_on: {name: 'hand-coin-outline', tone: 'success'},
  referrals_off: {name: 'pause-circle-outline', tone: 'gold'},
  membership_recorded: {name: 'crown', tone: 'gold'},
  membership_refunded: {name: 'cash-refund', tone: 'danger'},
  case_resolved: {name: 'clipboard-check-outline', tone: 'success'},
  sheet_uploaded: {name: 'file-upload-outline', tone: 'primary'},
  sheet_mapped: {name: 'table-column', tone: 'primary'},
  sheet_applied: {name: 'file-check-outline', tone: 'success'},
  staffed_hours_set: {name: 'clock-edit-outline', tone: 'primary'},
  transfer_given_up: {name: 'timer-off-outline', tone: 'danger'},
  chat_joined: {name: 'headset', tone: 'primary'},
  live_stopped: {name: 'video-off-outline', tone: 'danger'},
  chat_handed_back: {name: 'message-check-outline', tone: 'success'},
  report_taken_down: {name: 'eye-off-outline', tone: 'danger'},
  report_dismissed: {name: 'flag-off-outline', tone: 'primary'},
  report_restored: {name: 'eye-check-outline', tone: 'success'},
  course_published: {name: 'school-outline', tone: 'success'},
  course_hidden: {name: 'eye-off-outline', tone: 'gold'},
  course_moved: {name: 'swap-vertical', tone: 'primary'},
  lesson_published: {name: 'text-long', tone: 'success'},
  lesson_hidden: {name: 'eye-off-outline', tone: 'gold'},
  lesson_moved: {name: 'swap-vertical', tone: 'primary'},
  support_answered: {name: 'handshake-outline', tone: 'success'},
  user_viewed: {name: 'account-search-outline', tone: 'primary'},
  order_viewed: {name: 'text-box-search-outline', tone: 'primary'},
  price_list_saved: {name: 'table-edit', tone: 'primary'},
  carrier_word_set: {name: 'translate', tone: 'primary'},
  parcel_event_recorded: {name: 'truck-check-outline', tone: 'gold'},
  tracking_code_corrected: {name: 'barcode', tone: 'primary'},
  ruled_return: {name: 'backup-restore', tone: 'primary'},
  ruled_refund: {name: 'cash-refund', tone: 'gold'},
  ruled_out: {name: 'gavel', tone: 'danger'},
};

export function AuditLogPage(): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'audit'});
  return (
    <PagedList
      query={useAuditLogInfiniteQuery()}
      renderItem={entry => <Entry entry={entry} />}
      empty={<EmptyState icon="history" title={t('empty')} message={t('emptyHint')} />}
    />
  );
}

function Entry({entry}: {entry: AuditEntry}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'audit'});
  const look = looks[entry.action];
  return (
    <Card role="article">
      <Stack row align="flex-start">
        <IconTile {...look} />
        <Stack fill row wrap align="flex-start" gap={8}>
          <Stack gap={2} style={styles.what}>
            <Text variant="label" tone={look.tone}>
              {t(`actions.${entry.action}`)}
            </Text>
            <Text variant="strong">{formatPhone(entry.subject)}</Text>
            {entry.note !== '' && <Text tone="muted">{entry.note}</Text>}
          </Stack>
          <Stack gap={2} style={styles.whenAndWho}>
            <Text variant="chip">{formatMoment(entry.at)}</Text>
            <Text variant="caption" tone="muted">
              {entry.operatorPhone
                ? t('by', {phone: formatPhone(entry.operatorPhone)})
                : t('byCommand')}
            </Text>
          </Stack>
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  what: {flexGrow: 1, flexShrink: 1, flexBasis: 280},
  whenAndWho: {width: 160},
});
