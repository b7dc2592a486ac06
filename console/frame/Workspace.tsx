import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {User} from '../../models/accounts';
import {Header, Mark, Screen, ScrollBody, Sheet, Stack, Text} from '../../src/components';
import {makeStyles} from '../../src/context/ThemeContext';
import {WayOutContext} from '../../src/context/WayOutContext';
import {webSockets} from '../../src/device/socket';
import {useSocket} from '../../src/hooks/useSocket';
import {useAppDispatch} from '../../src/hooks/useStore';
import {refetchShown} from '../../src/services/shown';
import {layout} from '../../src/utils/theme';
import {pages} from '../pages';
import {goTo, useAddress} from './address';
import {Sidebar} from './Sidebar';

/** In a narrower window, the sidebar moves into a sheet. */
const ROOM_FOR_SIDEBAR = 900;

export function Workspace({operator}: {operator: User}): ReactElement {
  const {t} = useTranslation(['console', 'translation']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const wide = useWindowDimensions().width >= ROOM_FOR_SIDEBAR;
  const [menuOpen, setMenuOpen] = useState(false);
  const [path] = useAddress();
  const page = pages.find(candidate => candidate.path === path) ?? pages[0];
  useSocket({sockets: webSockets, server: {url: window.location.origin}});

  const sidebar = (
    <Sidebar
      operator={operator}
      current={page}
      onOpen={chosen => {
        setMenuOpen(false);
        goTo(chosen.path);
      }}
    />
  );

  return (
    <Stack fill row align="stretch" gap={0}>
      {wide ? (
        <View style={styles.sidebar}>
          <Stack row gap={10} style={styles.brand}>
            <Mark onFill size={36} />
            <Text variant="heading" tone="onFill">
              {t('translation:common.appName')}
            </Text>
          </Stack>
          <View style={styles.menu}>
            <ScrollBody>{sidebar}</ScrollBody>
          </View>
        </View>
      ) : (
        <Sheet
          visible={menuOpen}
          title={t('translation:common.appName')}
          onClose={() => setMenuOpen(false)}>
          {sidebar}
        </Sheet>
      )}
      <Stack fill role="main">
        <Screen
          header={
            <Header
              title={t(page.title)}
              onMenu={wide ? undefined : () => setMenuOpen(true)}
              actions={[
                {icon: 'refresh', label: t('refresh'), onPress: () => dispatch(refetchShown())},
              ]}
            />
          }>
          <WayOutContext value={() => goTo(page.path)}>
            <page.Body />
          </WayOutContext>
        </Screen>
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({colors}) => ({
  sidebar: {width: 310, backgroundColor: colors.card},
  brand: {
    height: layout.header,
    paddingHorizontal: layout.gutter,
    backgroundColor: colors.primaryDeep,
  },
  menu: {flex: 1, borderRightWidth: 1, borderColor: colors.border},
}));
