import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon, Text, Touchable} from '../../../components';
import {useCopy} from '../../../hooks/useCopy';
import {layout} from '../../../utils/theme';

/** Shows a code, and copies it when pressed. `label` tells a screen reader what it is. */
export function CopyButton({text, label}: {text: string; label: string}): ReactElement {
  const {t} = useTranslation();
  const copy = useCopy();
  return (
    <Touchable
      aria-label={t('pay.copy', {label, text})}
      onPress={() => copy(text)}
      style={styles.button}>
      <Text variant="strong" style={styles.text}>
        {text}
      </Text>
      <Icon name="content-copy" size={18} tone="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.target,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginVertical: -10,
  },
  text: {flexShrink: 1},
});
