import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles} from '../context/ThemeContext';
import {layout} from '../utils/theme';
import {Label} from './Headings';
import {Text} from './Text';
import {useNarrow} from './useNarrow';

interface TotalProps {
  label: string;
  total: string;
  /** One button. It moves below a total that leaves it no room. */
  children: ReactNode;
}

function TotalAndButton({label, total, children}: TotalProps): ReactElement {
  const styles = useStyles();
  const narrow = useNarrow();
  return (
    <View style={styles.pair}>
      <View aria-live="polite" style={styles.half}>
        <Label>{label}</Label>
        <Text variant={narrow ? 'price' : 'total'}>{total}</Text>
      </View>
      <View style={styles.half}>{children}</View>
    </View>
  );
}

/** The bar at the foot of a screen. Give its buttons `fill`. */
export function BottomBar({children}: {children: ReactNode}): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + layout.gap;
  return <View style={[useStyles().bar, {paddingBottom}]}>{children}</View>;
}

export function TotalBar(props: TotalProps): ReactElement {
  return (
    <BottomBar>
      <TotalAndButton {...props} />
    </BottomBar>
  );
}

export function FloatingTotal(props: TotalProps): ReactElement {
  const marginBottom = useSafeAreaInsets().bottom + layout.gap;
  return (
    <View style={[useStyles().pill, {marginBottom}]}>
      <TotalAndButton {...props} />
    </View>
  );
}

const useStyles = makeStyles(({colors, shadow}) => ({
  bar: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: layout.gutter,
    paddingTop: layout.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  pill: {
    flexDirection: 'row',
    marginHorizontal: layout.gutter,
    paddingVertical: 12,
    paddingLeft: 16,
    paddingRight: 12,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  pair: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
  half: {flexGrow: 1, maxWidth: '100%'},
}));
