import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type InboxTab, inboxTabs} from '../../../models/operatorChats';
import {Card, ChipTabs, EmptyState, PagedList, Text} from '../../../src/components';
import {goTo, useAddress} from '../../frame/address';
import {Caller, Standing} from './Caller';
import {useHandoffsInfiniteQuery} from './handoffsApi';
import {ThreadView} from './ThreadView';

export function SupportPage(): ReactElement {
  const [, named, id] = useAddress();
  const tab = inboxTabs.find(one => one === named) ?? 'open';
  return id ? (
    <ThreadView key={id} id={id} onBack={() => goTo('support', tab)} />
  ) : (
    <Inbox tab={tab} />
  );
}

function Inbox({tab}: {tab: InboxTab}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'support'});
  return (
    <>
      <ChipTabs
        options={inboxTabs.map(value => ({value, label: t(`tabs.${value}`)}))}
        value={tab}
        onChange={chosen => goTo('support', chosen)}
      />
      <PagedList
        key={tab}
        query={useHandoffsInfiniteQuery({tab})}
        renderItem={thread => (
          <Card onPress={() => goTo('support', tab, thread.id)}>
            <Caller thread={thread}>
              <Standing thread={thread} />
            </Caller>
            <Text numberOfLines={2} tone={thread.preview ? 'text' : 'muted'}>
              {thread.preview || t('nothingWritten')}
            </Text>
          </Card>
        )}
        empty={<EmptyState icon="headset" title={t(`empty.${tab}`)} message={t('emptyHint')} />}
      />
    </>
  );
}
