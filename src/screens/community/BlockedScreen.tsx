import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../../../models/time';
import {Button, Card, EmptyState, PagedList} from '../../components';
import {useAttempt} from '../../hooks/useAttempt';
import {AppScreen} from '../../navigations/AppScreen';
import {useBlocksInfiniteQuery, useUnblockMutation} from '../../services/communityApi';
import {AuthorRow} from './components/AuthorRow';

export function BlockedScreen(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'community.blocked'});
  const query = useBlocksInfiniteQuery();
  const [unblock] = useUnblockMutation();
  const attempt = useAttempt();
  return (
    <AppScreen title={t('title')} savedAt={query.fulfilledTimeStamp}>
      <PagedList
        query={query}
        renderItem={({id, author, createdAt}) => (
          <Card>
            <AuthorRow author={author} subtitle={t('since', {date: formatDate(createdAt)})}>
              <Button
                key={id}
                small
                variant="outline"
                label={t('lift')}
                onPress={() => attempt(() => unblock({id}).unwrap(), t('lifted'))}
              />
            </AuthorRow>
          </Card>
        )}
        empty={
          <EmptyState icon="account-cancel-outline" title={t('empty')} message={t('emptyHint')} />
        }
      />
    </AppScreen>
  );
}
