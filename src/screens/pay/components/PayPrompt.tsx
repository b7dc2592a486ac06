import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatTime} from '../../../../models/time';
import {Button, Icon, Stack, Text} from '../../../components';
import {useOnline} from '../../../context/ConnectivityContext';
import {useServerNow} from '../../../hooks/useServerNow';
import {useCheckoutQuery} from '../../../services/checkoutApi';
import {countdownTo} from './Countdown';

export function PayButton({
  checkoutId,
  small,
}: {
  checkoutId: string;
  small?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      fill
      small={small}
      label={t('pay.action')}
      disabled={!useOnline()}
      onPress={() => navigation.navigate('Pay', {checkoutId})}
    />
  );
}

/** The foot of an unpaid order's card. A list does not tell the server's time, so this asks. */
export function PayPrompt({
  checkoutId,
  deadline,
}: {
  checkoutId: string;
  deadline: string;
}): ReactElement {
  const {t} = useTranslation();
  const query = useCheckoutQuery({id: checkoutId});
  const now = useServerNow(query);
  const {time, tone = 'gold'} = query.currentData ? countdownTo(deadline, now) : {};
  return (
    <Stack row>
      <Stack row fill gap={6}>
        <Icon name="timer-outline" tone={tone} />
        <Text variant="strong" tone={tone}>
          {time ? t('pay.left', {time}) : t('pay.by', {time: formatTime(deadline)})}
        </Text>
      </Stack>
      <PayButton small checkoutId={checkoutId} />
    </Stack>
  );
}
