import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {Handoff} from '../../../models/operatorChats';
import {Button, Chip, IconButton, itemsOf, Notice, QueryView, Stack} from '../../../src/components';
import {makeStyles} from '../../../src/context/ThemeContext';
import {useAttempt} from '../../../src/hooks/useAttempt';
import {Composer} from '../../../src/screens/support/components/Composer';
import {MessageList, ThreadSkeleton} from '../../../src/screens/support/components/MessageList';
import {MessageView} from '../../../src/screens/support/components/MessageView';
import {layout} from '../../../src/utils/theme';
import {Caller, Standing} from './Caller';
import {
  useAnswerHandoffMutation,
  useHandBackMutation,
  useHandoffHistoryInfiniteQuery,
} from './handoffsApi';
import {OrderSheet, TheirOrders} from './TheirOrders';

/** In a narrower window, the orders take the thread's place while they are shown. */
const ROOM_FOR_ORDERS = 1150;

export function ThreadView({id, onBack}: {id: string; onBack: () => void}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'support'});
  const styles = useStyles();
  const attempt = useAttempt();
  const wide = useWindowDimensions().width >= ROOM_FOR_ORDERS;
  const query = useHandoffHistoryInfiniteQuery({id});
  const [answer, answering] = useAnswerHandoffMutation();
  const [handBack] = useHandBackMutation();
  const [draft, setDraft] = useState('');
  const [ordersChosen, setOrdersChosen] = useState(false);
  const [orderId, setOrderId] = useState<string>();
  const onlyOrders = ordersChosen && !wide;

  const send = (text: string): Promise<void> =>
    attempt(async () => {
      await answer({id, text}).unwrap();
      // The operator may have typed on meanwhile.
      setDraft(typed => (typed.startsWith(draft) ? typed.slice(draft.length) : typed));
    });
  const finish = ({lastPosition: position}: Handoff): Promise<void> =>
    attempt(() => handBack({id, position}).unwrap().then(onBack), t('handedBack'));

  return (
    <QueryView
      query={{...query, currentData: query.currentData?.pages[0]?.thread}}
      skeleton={<ThreadSkeleton />}>
      {thread => (
        <>
          <Stack row gap={4} align="flex-start" style={styles.head}>
            <IconButton icon="arrow-left" label={t('back')} onPress={onBack} />
            <Stack fill>
              <Caller thread={thread}>
                <Standing thread={thread} />
                {!wide && (
                  <Chip
                    label={t('orders')}
                    selected={ordersChosen}
                    onPress={() => setOrdersChosen(!ordersChosen)}
                  />
                )}
                {thread.mode === 'human' && (
                  <Button
                    small
                    variant="outline"
                    icon="creation"
                    label={t('handBack')}
                    onPress={() => finish(thread)}
                  />
                )}
              </Caller>
            </Stack>
          </Stack>
          <Stack fill row gap={0} align="stretch">
            {!onlyOrders && (
              <Stack fill gap={0}>
                <MessageList
                  query={query}
                  messages={itemsOf(query.currentData?.pages)}
                  lastWritten={answering.requestId}
                  renderMessage={message => (
                    <MessageView message={message} reader="operator" onOpenOrder={setOrderId} />
                  )}
                />
                {thread.mode === 'human' ? (
                  <Composer
                    text={draft}
                    onChangeText={setDraft}
                    onSend={send}
                    busy={answering.isLoading}
                  />
                ) : (
                  <Notice icon="lock-outline" text={t('ended')} style={styles.ended} />
                )}
              </Stack>
            )}
            {(wide || onlyOrders) && (
              <View
                role="complementary"
                aria-label={t('orders')}
                style={wide ? styles.side : styles.whole}>
                <TheirOrders id={id} onOpen={setOrderId} />
              </View>
            )}
          </Stack>
          {orderId && (
            <OrderSheet id={id} orderId={orderId} onClose={() => setOrderId(undefined)} />
          )}
        </>
      )}
    </QueryView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  head: {
    paddingVertical: 10,
    paddingLeft: 6,
    paddingRight: layout.gutter,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  side: {width: 360, borderLeftWidth: 1, borderColor: colors.border},
  whole: {flex: 1},
  ended: {margin: layout.gutter},
}));
