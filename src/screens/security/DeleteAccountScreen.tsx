import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomBar,
  Button,
  Card,
  ErrorNotice,
  EventCard,
  QueryView,
  ScrollBody,
} from '../../components';
import {useToast} from '../../context/ToastContext';
import {useAppDispatch} from '../../hooks/useStore';
import {AppScreen} from '../../navigations/AppScreen';
import {signOut} from '../../services/authApi';
import {
  useDeleteAccountMutation,
  useDeletionObstaclesQuery,
  useRequestDeletionCodeMutation,
} from '../../services/securityApi';
import {Consequences} from './components/Consequences';
import {ExportRow} from './components/ExportRow';
import {Obstacles} from './components/Obstacles';
import {useCodeSheet} from './useCodeSheet';

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'security.deletion'});
  const toast = useToast();
  const dispatch = useAppDispatch();
  const query = useDeletionObstaclesQuery();
  const [requestCode] = useRequestDeletionCodeMutation();
  const [deleteAccount] = useDeleteAccountMutation();
  const [failure, setFailure] = useState<unknown>();
  const {confirm, sheet} = useCodeSheet({
    title: t('lastStep'),
    danger: t('forGood'),
    request: () => requestCode().unwrap(),
    async act({code}) {
      await deleteAccount({code}).unwrap();
      await dispatch(signOut());
      toast.success(t('done'));
    },
  });

  function begin(): Promise<void> {
    setFailure(undefined);
    return confirm({}).catch(setFailure);
  }

  return (
    <AppScreen title={t('title')} savedAt={query.fulfilledTimeStamp}>
      <QueryView query={query}>
        {({obstacles}) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <ErrorNotice error={failure} />
              {obstacles.length > 0 ? (
                <Obstacles obstacles={obstacles} />
              ) : (
                <EventCard
                  icon="alert-outline"
                  tone="danger"
                  title={t('final')}
                  subtitle={t('finalDetail')}
                />
              )}
              <Consequences />
              <Card>
                <ExportRow />
              </Card>
            </ScrollBody>
            <BottomBar>
              <Button
                fill
                variant="danger"
                label={t('getCode')}
                disabled={obstacles.length > 0}
                onPress={begin}
              />
            </BottomBar>
          </>
        )}
      </QueryView>
      {sheet}
    </AppScreen>
  );
}
