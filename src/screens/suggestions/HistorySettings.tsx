import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ConfirmSheet, Divider, ErrorNotice, Row, SwitchRow} from '../../components';
import {searchesCleared} from '../../features/recentSearchesSlice';
import {useAttempt} from '../../hooks/useAttempt';
import {useAppDispatch} from '../../hooks/useStore';
import {useClearHistoryMutation, useHistoryChoicesQuery} from '../../services/historyApi';
import {useChooseHistory} from './useHistory';

export function HistorySettings(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const {currentData: choices, error, refetch} = useHistoryChoicesQuery();
  const choose = useChooseHistory();
  const [clearHistory] = useClearHistoryMutation();
  const [clearing, setClearing] = useState(false);

  async function clear(): Promise<void> {
    await clearHistory().unwrap();
    dispatch(searchesCleared());
    setClearing(false);
  }

  return (
    <Card label={t('suggestions.title')}>
      {!choices && <ErrorNotice error={error} onRetry={refetch} />}
      <SwitchRow
        icon="creation-outline"
        title={t('suggestions.personal')}
        subtitle={t('suggestions.personalHint')}
        checked={!!choices?.personal}
        disabled={!choices}
        onChange={personal => choose({personal})}
      />
      <Divider />
      <SwitchRow
        icon="eye-outline"
        title={t('suggestions.views')}
        subtitle={t('suggestions.viewsHint')}
        checked={!!(choices?.personal && choices.views)}
        disabled={!choices?.personal}
        onChange={views => choose({views})}
      />
      <Divider />
      <Row
        icon="delete-clock-outline"
        tone="danger"
        title={t('suggestions.clear')}
        subtitle={t('suggestions.clearHint')}
        onPress={() => setClearing(true)}
      />
      <ConfirmSheet
        danger
        visible={clearing}
        title={t('suggestions.clear')}
        message={t('suggestions.clearMessage')}
        confirmLabel={t('suggestions.clearConfirm')}
        onConfirm={() => attempt(clear, t('suggestions.cleared'))}
        onClose={() => setClearing(false)}
      />
    </Card>
  );
}
