import type {ReactElement, ReactNode, Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles} from '../context/ThemeContext';
import {layout} from '../utils/theme';
import {OfflineBanner} from './OfflineBanner';
import {useRefreshControl} from './useRefreshControl';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** When the content was fetched, for the offline banner. */
  savedAt?: number;
  children: ReactNode;
}

export function Screen({header, footer, savedAt, children}: ScreenProps): ReactElement {
  const styles = useStyles();
  const {bottom, left, right} = useSafeAreaInsets();
  return (
    // Edge-to-edge Android doesn't resize for the keyboard either. The keyboard covers the inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, {paddingLeft: left, paddingRight: right}]}>
      {header}
      <OfflineBanner savedAt={savedAt} />
      <View style={styles.body}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

interface BodyProps {
  onRefresh?: () => unknown;
  /** No margins, for content that touches the screen's edges. */
  bleed?: boolean;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen's scrolling content, with the usual margins and gaps. */
export function ScrollBody({onRefresh, bleed, ref, children}: BodyProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + layout.gutter;
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, !bleed && styles.margins, {paddingBottom}]}>
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  content: {flexGrow: 1, gap: layout.gap},
  margins: {paddingHorizontal: layout.gutter, paddingTop: layout.gutter},
}));
