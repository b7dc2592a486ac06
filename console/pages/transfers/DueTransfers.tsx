import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MOST_TRANSFERS_AT_ONCE, type OperatorTransfer} from '../../../models/operatorMoney';
import {
  Button,
  Card,
  ChooseAll,
  ConfirmSheet,
  FloatingTotal,
  PagedList,
} from '../../../src/components';
import type {PagedQuery} from '../../../src/components/PagedList';
import {useToast} from '../../../src/context/ToastContext';
import {useListSelection} from '../../../src/hooks/useListSelection';
import {failureText} from '../../../src/utils/failureText';
import {totalsOf} from './totals';
import {TransferRow} from './TransferRow';
import {useStartTransfersMutation} from './transfersApi';
import {useWorkbook} from './useWorkbook';

interface Props {
  query: PagedQuery<OperatorTransfer>;
  empty: ReactElement;
  onStarted: () => void;
}

export function DueTransfers({onStarted, ...list}: Props): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'transfers'});
  const toast = useToast();
  const download = useWorkbook();
  const [startTransfers] = useStartTransfersMutation();
  const selection = useListSelection(
    list.query,
    ({waitingFor}) => !waitingFor,
    MOST_TRANSFERS_AT_ONCE,
  );
  const [starting, setStarting] = useState<OperatorTransfer[]>();
  const {count, total} = totalsOf(selection.chosen);

  async function start(transfers: OperatorTransfer[]): Promise<void> {
    const {data, error} = await startTransfers({ids: transfers.map(({id}) => id)});
    if (data) {
      selection.clear();
      await download(data.batchId);
      onStarted();
    } else {
      toast.error(failureText(error));
    }
    setStarting(undefined);
  }

  return (
    <>
      <PagedList
        {...list}
        whole={count > 0}
        header={
          <ChooseAll
            label={t('chooseReady', {
              count: Math.min(selection.choices.length, MOST_TRANSFERS_AT_ONCE),
            })}
            {...selection.tickAll}
          />
        }
        renderItem={transfer => (
          <Card role="article">
            <TransferRow transfer={transfer} selection={selection} />
          </Card>
        )}
      />
      {count > 0 && (
        <FloatingTotal label={t('chosen', {count})} total={total}>
          <Button
            icon="bank-transfer-out"
            label={t('start.action')}
            onPress={() => setStarting(selection.chosen)}
            style={styles.start}
          />
        </FloatingTotal>
      )}
      {starting && (
        <ConfirmSheet
          visible
          title={t('start.question', {what: t('batchTotal', totalsOf(starting))})}
          message={t('start.consequences')}
          confirmLabel={t('start.action')}
          onConfirm={() => start(starting)}
          onClose={() => setStarting(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({start: {alignSelf: 'flex-end', paddingHorizontal: 24}});
