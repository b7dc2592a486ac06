import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Payment} from '../../../../models/payments';
import {Button, Card, CardSkeleton, Loading, Skeleton, Stack} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {makeStyles} from '../../../context/ThemeContext';
import {layout} from '../../../utils/theme';
import {usePageBridge} from '../usePageBridge';
import {Outcome} from './Outcomes';
import {PayByTransfer} from './PayByTransfer';

interface Props {
  payment: Payment;
  /** The gateway has sent the buyer back, which proves nothing about the money. */
  onReturn: () => void;
}

export function PaymentPage({payment, onReturn}: Props): ReactElement {
  const {t} = useTranslation();
  const {WebPage} = useServices();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const [state, setState] = useState<'loading' | 'shown' | 'failed' | 'left'>('loading');
  const reopen = (): void => setState('loading');
  const bridge = usePageBridge(payment, () => {
    setState('left');
    onReturn();
  });

  if (state === 'failed') {
    return <PageUnavailable checkoutId={payment.checkoutId} onRetry={reopen} />;
  }
  if (state === 'left') {
    return (
      <Outcome icon="timer-sand" title={t('pay.checking.title')} message={t('pay.checking.hint')}>
        <Button fill variant="outline" label={t('pay.checking.reopen')} onPress={reopen} />
      </Outcome>
    );
  }
  return (
    <View style={[styles.frame, payment.channel === 'gateway' && styles.apart, {paddingBottom}]}>
      <WebPage
        {...bridge}
        url={payment.url}
        title={t('pay.page')}
        // A web view also reports an error page as loaded.
        onLoad={() => setState(before => (before === 'loading' ? 'shown' : before))}
        onFail={() => setState('failed')}
      />
      {state === 'loading' && <PageSkeleton />}
    </View>
  );
}

export function PageUnavailable({
  checkoutId,
  reason,
  onRetry,
}: {
  checkoutId: string;
  reason?: string;
  onRetry: () => unknown;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Outcome
      icon="cloud-alert-outline"
      tone="danger"
      title={t('pay.unavailable.title')}
      message={reason ?? t('pay.unavailable.hint')}
      otherWay={<PayByTransfer checkoutId={checkoutId} />}>
      <Button fill icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Outcome>
  );
}

export function PageSkeleton(): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, useStyles().skeleton]}>
      <Loading>
        <Stack>
          <Card>
            <Stack align="center">
              <Skeleton width={60} height={10} />
              <Skeleton width={170} height={30} />
              <Skeleton width={208} height={208} radius={16} />
              <Skeleton width="70%" />
            </Stack>
          </Card>
          <CardSkeleton />
        </Stack>
      </Loading>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  frame: {flex: 1, backgroundColor: colors.card},
  apart: {marginTop: layout.gap},
  skeleton: {
    paddingHorizontal: layout.gutter,
    paddingTop: layout.gap,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));
