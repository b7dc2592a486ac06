import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatPhone} from '../../../models/fields';
import {formatVnd} from '../../../models/money';
import type {AwaitedTransfer} from '../../../models/operatorBank';
import {TIME_TO_ACCEPT} from '../../../models/orderFlow';
import {LARGEST_PAGE} from '../../../models/paging';
import {formatMoment, formatTime, later} from '../../../models/time';
import {
  Badge,
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  ErrorNotice,
  itemsOf,
  ListTop,
  Notice,
  PagedList,
  Stack,
  Text,
} from '../../../src/components';
import {useToast} from '../../../src/context/ToastContext';
import {goTo} from '../../frame/address';
import {keptFresh} from '../../frame/useQueues';
import {useAwaitedTransfersInfiniteQuery, useGiveUpTransfersMutation} from './bankApi';

export function AwaitedTransfers(): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'bank.awaited'});
  const toast = useToast();
  const query = useAwaitedTransfersInfiniteQuery({limit: LARGEST_PAGE}, keptFresh);
  const [giveUp, {error, reset}] = useGiveUpTransfersMutation();
  const [chosen, setChosen] = useState<AwaitedTransfer[]>([]);
  const waiting = itemsOf(query.currentData?.pages);
  const overdue = waiting
    .filter(transfer => transfer.overdue && !transfer.mayBePaid)
    .slice(0, LARGEST_PAGE);

  function close(): void {
    setChosen([]);
    reset();
  }

  async function cancel(): Promise<void> {
    if ((await giveUp({ids: chosen.map(({id}) => id)})).data) {
      close();
      toast.success(t('done'));
    }
  }

  return (
    <>
      <PagedList
        query={query}
        header={
          waiting.length > 0 && (
            <ListTop>
              <Stack>
                <Notice
                  icon="file-upload-outline"
                  text={t('hint')}
                  action={{label: t('upload'), onPress: () => goTo('bank', 'statements')}}
                />
                {overdue.length > 1 && (
                  <Stack row justify="flex-end">
                    <Button
                      small
                      variant="outline"
                      label={t('cancelAll', {total: overdue.length})}
                      onPress={() => setChosen(overdue)}
                    />
                  </Stack>
                )}
              </Stack>
            </ListTop>
          )
        }
        empty={<EmptyState icon="bank-check" title={t('empty')} message={t('emptyHint')} />}
        renderItem={transfer => (
          <AwaitedCard transfer={transfer} onCancel={() => setChosen([transfer])} />
        )}
      />
      <ConfirmSheet
        danger
        visible={chosen.length > 0}
        title={t('question', {count: chosen.length})}
        message={t('consequences')}
        confirmLabel={t('cancel')}
        cancelLabel={t('keep')}
        onConfirm={cancel}
        onClose={close}>
        {chosen.map(({id, references, dueVnd}) => (
          <Text selectable key={id} variant="strong">
            {`${references.join(', ')} · ${formatVnd(dueVnd)}`}
          </Text>
        ))}
        <ErrorNotice error={error} />
      </ConfirmSheet>
    </>
  );
}

function AwaitedCard({
  transfer,
  onCancel,
}: {
  transfer: AwaitedTransfer;
  onCancel: () => void;
}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'bank.awaited'});
  const {orderCodes, buyerPhone, references, dueVnd, createdAt, deadline, overdue} = transfer;
  return (
    <Card role="article">
      <Stack row wrap>
        <Stack gap={2} style={styles.column}>
          <Text selectable variant="strong">
            {orderCodes}
          </Text>
          <Text selectable variant="caption" tone="muted">
            {`${formatPhone(buyerPhone)} · ${formatMoment(createdAt)}`}
          </Text>
        </Stack>
        <Stack gap={2} align="flex-end">
          <Text selectable variant="price">
            {formatVnd(dueVnd)}
          </Text>
          <Text selectable variant="caption" tone="muted">
            {t('memo', {references: references.join(', ')})}
          </Text>
        </Stack>
      </Stack>
      {transfer.mayBePaid && (
        <Notice
          tone="gold"
          icon="help-circle-outline"
          text={t('mayBePaid')}
          action={{label: t('seeCases'), onPress: () => goTo('cases')}}
        />
      )}
      <Stack row wrap justify="space-between">
        <Badge
          sentence
          icon="timer-outline"
          tone={overdue ? 'gold' : 'primary'}
          label={
            overdue
              ? t('heldUntil', {moment: formatMoment(later(createdAt, TIME_TO_ACCEPT))})
              : t('payBy', {time: formatTime(deadline)})
          }
        />
        {overdue && <Button small variant="outline" label={t('cancel')} onPress={onCancel} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({column: {flexGrow: 1, flexShrink: 1, flexBasis: 220}});
