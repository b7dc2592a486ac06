import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {LiveSession} from '../../../../models/lives';
import {type Action, Avatar, IconButton, Stack, Text, Touchable} from '../../../components';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {makeStyles} from '../../../context/ThemeContext';
import {layout} from '../../../utils/theme';
import {LiveBadge} from './LiveBadge';
import {Shade} from './Shade';

interface Props {
  live: LiveSession;
  picture: ReactNode;
  close: Pick<Action, 'label' | 'onPress'>;
  onOpenStore?: () => void;
  /** Beneath the picture, and above the keyboard. */
  dock: ReactNode;
  /** Over the picture, from its foot upwards. */
  children: ReactNode;
}

/** The frame that a viewer's room and the seller's studio share. */
export function Stage({live, picture, close, onOpenStore, dock, children}: Props): ReactElement {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const Store = onOpenStore ? Touchable : View;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <View style={[styles.stage, {paddingTop: top}]}>
        {picture}
        <Shade edge="top" height={top + 150} />
        <Shade edge="bottom" height={84} />
        <Stack row gap={2} style={styles.head}>
          <Store onPress={onOpenStore} style={styles.store}>
            <Avatar onFill name={live.storeName} uri={live.storeLogoUrl} size={40} />
            <Stack fill gap={0}>
              <Text role="heading" variant="strong" tone="onFill" numberOfLines={1}>
                {live.storeName}
              </Text>
              <Text variant="caption" tone="onFill" numberOfLines={1}>
                {live.title}
              </Text>
            </Stack>
          </Store>
          <LiveBadge live={live} />
          <IconButton icon="close" tone="onFill" {...close} />
        </Stack>
        <OfflineBanner />
        <View style={styles.over}>{children}</View>
      </View>
      <Stack gap={10} style={[styles.dock, {paddingBottom: bottom + layout.gap}]}>
        {dock}
      </Stack>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  stage: {flex: 1, overflow: 'hidden'},
  head: {paddingLeft: layout.gutter, paddingRight: 4, paddingVertical: 10},
  store: {
    flex: 1,
    minHeight: layout.target,
    marginRight: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  over: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: layout.gutter,
    pointerEvents: 'box-none',
  },
  dock: {paddingHorizontal: layout.gutter, paddingTop: 8},
}));
