import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {FieldFrame, useFieldStyles, type FieldTexts} from './FieldFrame';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface SelectLook extends FieldTexts {
  placeholder?: string;
  disabled?: boolean;
}

interface Props extends SelectLook {
  /** The name of what is chosen. */
  chosen?: string;
  open: boolean;
  onOpen: () => void;
}

/** The field that shows a choice, and opens the sheet where it is made. */
export function SelectBox({
  chosen,
  placeholder,
  disabled,
  open,
  onOpen,
  ...texts
}: Props): ReactElement {
  const {t} = useTranslation();
  const field = useFieldStyles();
  const shown = chosen ?? placeholder ?? t('common.choose');
  const error = texts.error && !chosen ? t('common.chooseOne') : texts.error;
  return (
    <FieldFrame {...texts} error={error}>
      <Touchable
        aria-label={`${texts.label}: ${shown}`}
        aria-expanded={open}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onOpen();
        }}
        style={[field.box, !!error && field.wrong, disabled && styles.disabled]}>
        <Text tone={chosen ? 'text' : 'muted'} numberOfLines={2} style={styles.value}>
          {shown}
        </Text>
        <Icon name="chevron-down" tone="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {flex: 1, fontSize: 15},
  disabled: {opacity: 0.5},
});
