import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, ThemeProvider} from '../context/ThemeContext';
import {layout} from '../utils/theme';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';
import {MoreMenu, type MenuAction} from './MoreMenu';
import {Text} from './Text';
import {useNarrow} from './useNarrow';

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  count?: number;
}

interface HeaderProps {
  title: string;
  onBack?: () => void;
  onMenu?: () => void;
  actions?: HeaderAction[];
  menu?: MenuAction[];
  /** A row beneath the title, such as the search box. It is light in both themes. */
  children?: ReactNode;
}

export function Header({
  title,
  onBack,
  onMenu,
  actions = [],
  menu = [],
  children,
}: HeaderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const narrow = useNarrow();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: top}]}>
      <View style={styles.bar}>
        {onBack && (
          <IconButton icon="arrow-left" tone="onFill" label={t('common.back')} onPress={onBack} />
        )}
        {onMenu && (
          <IconButton icon="menu" tone="onFill" label={t('common.openMenu')} onPress={onMenu} />
        )}
        <Text
          role="heading"
          variant="header"
          tone="onFill"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={[styles.title, narrow && styles.tight]}>
          {title}
        </Text>
        {actions.map(action => (
          <IconButton key={action.icon} tone="onFill" {...action} />
        ))}
        {menu.length > 0 && <MoreMenu actions={menu} tone="onFill" />}
      </View>
      {children ? (
        <View style={styles.beneath}>
          <ThemeProvider preference="light">{children}</ThemeProvider>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  header: {backgroundColor: colors.primaryFill},
  bar: {minHeight: layout.header, paddingHorizontal: 6, flexDirection: 'row', alignItems: 'center'},
  // The top of a capital such as Ỗ rises above its line, where it would be cut off.
  title: {flex: 1, marginLeft: 10, marginTop: -4, paddingTop: 4},
  tight: {marginLeft: 4, fontSize: 15, letterSpacing: 0.8},
  beneath: {paddingHorizontal: layout.gutter, paddingBottom: 14},
}));
