import {type ReactElement, type ReactNode, use, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {layout, type Tone} from '../utils/theme';
import {Icon, IconTile, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {ChoiceContext} from './useShownChoice';

export interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands in place of the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

function Content({title, subtitle, icon, tone, leading, trailing}: RowContent): ReactElement {
  return (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          {subtitle ? (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
    </>
  );
}

/** A line of a card. With `onPress` it leads somewhere and shows a chevron. */
export function Row({onPress, ...content}: RowContent & {onPress?: () => void}): ReactElement {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} style={styles.row}>
      <Content {...content} />
      {onPress && <Icon name="chevron-right" tone="muted" />}
    </Frame>
  );
}

interface RadioProps extends RowContent {
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function RadioRow({checked, onPress, disabled, ...content}: RadioProps): ReactElement {
  const row = useRef<View>(null);
  const onChoice = use(ChoiceContext);
  return (
    <Touchable
      ref={row}
      onLayout={onChoice ? () => checked && row.current && onChoice(row.current) : undefined}
      role="radio"
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}>
      <Content {...content} />
      <Icon
        name={checked ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        tone={checked ? 'primary' : 'muted'}
      />
    </Touchable>
  );
}

interface SwitchProps extends RowContent {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({checked, onChange, disabled, ...content}: SwitchProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}>
      <Content {...content} />
      <View
        style={[
          styles.track,
          checked && styles.trackOn,
          disabled && styles.disabled,
          {backgroundColor: checked ? colors.primaryFill : colors.muted},
        ]}>
        <View style={[styles.thumb, {backgroundColor: colors.onFill}]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: layout.target, flexDirection: 'row', alignItems: 'center', gap: 12},
  // What trails moves beneath the texts rather than squeeze them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  texts: {flexGrow: 1, flexShrink: 1, flexBasis: 108},
  disabled: {opacity: 0.5},
  track: {width: 46, padding: 3, borderRadius: 14},
  trackOn: {alignItems: 'flex-end'},
  thumb: {width: 22, height: 22, borderRadius: 11},
});
