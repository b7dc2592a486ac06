import {useContext, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderHandlers,
} from 'react-native';
import {SafeAreaProvider, useSafeAreaInsets} from 'react-native-safe-area-context';
import {CoveredContext} from '../context/CoveredContext';
import {makeStyles} from '../context/ThemeContext';
import {layout} from '../utils/theme';
import {IconButton} from './IconButton';
import {driver, useEntrance} from './motion';
import {Text} from './Text';
import {ToastHost} from './ToastHost';
import {ChoiceContext, useShownChoice} from './useShownChoice';

const PADDING = 24;
const CLOSING_DRAG = 90;
/** From this width, a sheet is a dialog in the middle of the window. */
const DIALOG_WIDTH = 768;

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** A row of buttons that stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Stays above the content, like a picker's search box. The sheet then keeps its full height. */
  pinned?: ReactNode;
  /** It is a list of radio rows, and opens at the one that is chosen. */
  picker?: boolean;
  /** Takes the place of the content, and scrolls by itself. The sheet keeps its full height. */
  list?: ReactElement;
  children?: ReactNode;
}

export function Sheet({visible, ...panel}: Props): ReactElement | null {
  const covered = useContext(CoveredContext);
  // It leaves without an animation: iOS can't present a sheet or a picker while another is leaving.
  return visible && !covered ? (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={panel.onClose}>
      <SafeAreaProvider>
        <Panel {...panel} />
        <ToastHost inSheet />
      </SafeAreaProvider>
    </Modal>
  ) : null;
}

function useDragToClose(offset: Animated.Value, onClose: () => void): GestureResponderHandlers {
  const start = useRef(0);
  const settle = (): void =>
    Animated.spring(offset, {toValue: 0, bounciness: 0, ...driver}).start();
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({nativeEvent}) => {
      start.current = nativeEvent.pageY;
    },
    onResponderMove: ({nativeEvent}) =>
      offset.setValue(Math.max(0, nativeEvent.pageY - start.current)),
    onResponderTerminate: settle,
    onResponderRelease: ({nativeEvent}) => {
      settle();
      if (nativeEvent.pageY - start.current > CLOSING_DRAG) {
        onClose();
      }
    },
  };
}

function Panel({
  title,
  onClose,
  footer,
  pinned,
  picker,
  list,
  children,
}: Omit<Props, 'visible'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const dialog = useWindowDimensions().width >= DIALOG_WIDTH;
  const translateY = useEntrance(dialog ? PADDING : 320);
  const [room, setRoom] = useState(0);
  const [length, setLength] = useState(0);
  const {scroller, content, onChoice} = useShownChoice(room, length);
  const drag = useDragToClose(translateY, onClose);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.scrim, dialog && styles.centred]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          dialog && styles.dialog,
          !!(pinned || list) && styles.tall,
          {marginTop: top + PADDING, paddingBottom: bottom + layout.gap, transform: [{translateY}]},
        ]}>
        <View {...(dialog ? {} : drag)} style={styles.head}>
          {!dialog && <View style={styles.handle} />}
          <View style={styles.titleRow}>
            <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
          </View>
        </View>
        {pinned ? <View style={styles.content}>{pinned}</View> : null}
        {list ? (
          <View style={styles.list}>{list}</View>
        ) : (
          <ScrollView
            ref={scroller}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            onLayout={({nativeEvent}) => setRoom(nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setLength(height)}
            alwaysBounceVertical={false}>
            <View ref={content} collapsable={false} style={styles.content}>
              <ChoiceContext value={picker ? onChoice : null}>{children}</ChoiceContext>
            </View>
          </ScrollView>
        )}
        {footer ? (
          <View
            style={[
              styles.content,
              styles.footer,
              (list || length > room + 1) && styles.overContent,
            ]}>
            {footer}
          </View>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  scrim: {flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.scrim},
  centred: {justifyContent: 'center', alignItems: 'center'},
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  dialog: {width: 520, marginBottom: PADDING, paddingTop: 6, borderRadius: 30},
  tall: {flexGrow: 1},
  head: {paddingTop: 10, paddingBottom: 6, userSelect: 'none'},
  handle: {
    width: 40,
    height: 5,
    borderRadius: 3,
    alignSelf: 'center',
    backgroundColor: colors.skeleton,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 4,
    paddingLeft: PADDING,
    paddingRight: 12,
  },
  title: {flex: 1},
  content: {paddingHorizontal: PADDING, paddingBottom: layout.gap, gap: layout.gap},
  // A list has margins of its own.
  list: {flex: 1, marginHorizontal: PADDING - layout.gutter},
  footer: {flexDirection: 'row', paddingTop: 8},
  // Shows that the content goes on beneath the buttons.
  overContent: {boxShadow: `0 -1px 0 ${colors.border}`},
}));
