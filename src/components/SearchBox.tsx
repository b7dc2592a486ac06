import type {ReactElement, ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {layout} from '../utils/theme';
import {useFieldStyles} from './FieldFrame';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props extends Omit<TextInputProps, 'style'> {
  /** Also its spoken label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchBox(input: Props): ReactElement {
  const {t} = useTranslation();
  const field = useFieldStyles();
  const {colors} = useTheme();
  return (
    <View style={[field.box, styles.box]}>
      <Icon name="magnify" size={22} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={input.placeholder}
        placeholderTextColor={colors.muted}
        enterKeyHint="search"
        autoCapitalize="none"
        {...input}
        style={[field.input, styles.text]}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

/** Looks like the search box, and leads to the screen that has one. */
export function SearchButton({
  placeholder,
  onPress,
  children,
}: {
  placeholder: string;
  onPress: () => void;
  /** A button of its own, at the end of the box. */
  children?: ReactNode;
}): ReactElement {
  const field = useFieldStyles();
  return (
    <View style={[field.box, styles.box]}>
      <Touchable onPress={onPress} style={styles.lookAlike}>
        <Icon name="magnify" size={22} tone="muted" />
        <Text tone="muted" numberOfLines={1} style={styles.text}>
          {placeholder}
        </Text>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {minHeight: layout.target + 2, paddingLeft: 12, paddingRight: 0, gap: 8},
  lookAlike: {flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 8},
  text: {flex: 1, fontSize: 14},
});
