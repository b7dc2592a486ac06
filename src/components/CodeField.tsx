import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CODE_DIGITS} from '../../models/accounts';
import {SECOND} from '../../models/time';
import {fonts, layout} from '../utils/theme';
import {Button} from './Button';
import {Field, type FieldProps} from './Field';
import {Stack} from './Stack';
import {Text} from './Text';

interface Props extends FieldProps {
  onChangeText: (digits: string) => void;
  /** When another code may be asked for, in milliseconds on this device's clock. */
  resendAt: number;
  onResend: () => unknown;
}

export function CodeField({onChangeText, resendAt, onResend, ...field}: Props): ReactElement {
  return (
    <Stack gap={4}>
      <Field
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        placeholder={'•'.repeat(CODE_DIGITS)}
        {...field}
        onChangeText={text => onChangeText(text.replace(/\D/g, '').slice(0, CODE_DIGITS))}
        boxStyle={styles.box}
        style={styles.digits}
      />
      <Stack align="center" justify="center" style={styles.resend}>
        <Resend key={resendAt} resendAt={resendAt} onResend={onResend} />
      </Stack>
    </Stack>
  );
}

function Resend({resendAt, onResend}: Pick<Props, 'resendAt' | 'onResend'>): ReactElement {
  const {t} = useTranslation();
  const [now, setNow] = useState(Date.now);
  const seconds = Math.ceil((resendAt - now) / SECOND);
  const waiting = seconds > 0;

  useEffect(() => {
    if (waiting) {
      const timer = setInterval(() => setNow(Date.now()), SECOND);
      return () => clearInterval(timer);
    }
  }, [waiting]);

  return waiting ? (
    <Text tone="muted">{t('common.resendCodeIn', {seconds})}</Text>
  ) : (
    <Button variant="link" label={t('common.resendCode')} onPress={onResend} />
  );
}

const styles = StyleSheet.create({
  box: {minHeight: 65, borderRadius: 16},
  digits: {fontFamily: fonts[800], fontSize: 26, letterSpacing: 10, textAlign: 'center'},
  resend: {minHeight: layout.target},
});
