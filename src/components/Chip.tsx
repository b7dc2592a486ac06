import {useEffect, useRef, useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {ScrollView, useWindowDimensions, View, type ViewProps} from 'react-native';
import {sumOf} from '../../models/money';
import {makeStyles} from '../context/ThemeContext';
import {layout} from '../utils/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const GAP = 8;

/** One of several things to choose from. */
export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line in a picker, which its search also reads. */
  detail?: string;
  icon?: IconName;
  count?: number;
}

export interface Choice<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function withCount(label: string, count?: number): string {
  return count ? `${label} · ${count}` : label;
}

interface ChipProps {
  /** Without one, the chip needs an `icon` and an `aria-label`. */
  label?: string;
  onPress: () => void;
  selected?: boolean;
  count?: number;
  icon?: IconName;
  iconAfter?: IconName;
  /** Struck through and not pressable, like a variant that has sold out. */
  unavailable?: boolean;
  role?: 'button' | 'radio' | 'tab';
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  count,
  icon,
  iconAfter,
  unavailable,
  ...access
}: ChipProps): ReactElement {
  const styles = useStyles();
  const restingTone = unavailable ? 'muted' : 'text';
  const tone = selected ? 'onFill' : restingTone;
  const state = {
    radio: {'aria-checked': !!selected},
    tab: {'aria-selected': !!selected},
    // A phone reads the first and a browser the second.
    button: {accessibilityState: {selected}, 'aria-pressed': selected},
  }[access.role ?? 'button'];
  return (
    <Touchable
      {...access}
      {...state}
      disabled={unavailable}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        {label !== undefined && (
          <Text variant="chip" tone={tone} struck={unavailable} style={styles.label}>
            {withCount(label, count)}
          </Text>
        )}
        {iconAfter && <Icon name={iconAfter} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** Chips that go on in the next line. Their targets already keep the lines apart. */
export function ChipWrap(props: Pick<ViewProps, 'role' | 'aria-label' | 'children'>): ReactElement {
  return <View {...props} style={useStyles().wrap} />;
}

interface RowProps {
  role?: 'tablist';
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** Chips that scroll sideways, from one edge of the screen to the other. */
export function ChipRow({role, ref, children}: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      ref={ref}
      role={role}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}>
      {children}
    </ScrollView>
  );
}

/** The tabs above a list. The chosen one scrolls into view. */
export function ChipTabs<Value extends string>({
  options,
  value,
  onChange,
}: Choice<Value>): ReactElement {
  const row = useRef<ScrollView>(null);
  const {width} = useWindowDimensions();
  const [widths, setWidths] = useState<Record<string, number>>({});
  const upToChosen = options.slice(0, options.findIndex(option => option.value === value) + 1);
  const end = layout.gutter + sumOf(upToChosen, option => (widths[option.value] ?? 0) + GAP);
  const centre = end - GAP - (widths[value ?? ''] ?? 0) / 2;

  useEffect(() => {
    row.current?.scrollTo({x: Math.max(0, centre - width / 2)});
  }, [centre, width]);

  return (
    <ChipRow ref={row} role="tablist">
      {options.map(({value: own, ...option}) => (
        <View
          key={own}
          onLayout={({nativeEvent: {layout: box}}) =>
            setWidths(known => ({...known, [own]: box.width}))
          }>
          <Chip role="tab" selected={own === value} onPress={() => onChange(own)} {...option} />
        </View>
      ))}
    </ChipRow>
  );
}

const useStyles = makeStyles(({colors}) => ({
  target: {minHeight: layout.target, minWidth: layout.target, maxWidth: '100%', paddingVertical: 4},
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: {borderColor: colors.primaryFill, backgroundColor: colors.primaryFill},
  label: {flexShrink: 1},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP},
  scroller: {flexGrow: 0, flexShrink: 0},
  row: {paddingHorizontal: layout.gutter, paddingTop: 10, gap: GAP},
}));
