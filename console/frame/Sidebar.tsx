import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {User} from '../../models/accounts';
import {formatPhone} from '../../models/fields';
import {
  Avatar,
  Badge,
  Icon,
  IconButton,
  Label,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../src/components';
import {makeStyles} from '../../src/context/ThemeContext';
import {useAppDispatch} from '../../src/hooks/useStore';
import {Preferences} from '../../src/screens/profile/components/Preferences';
import {signOut} from '../../src/services/authApi';
import {tint} from '../../src/utils/theme';
import {pages} from '../pages';
import type {ConsolePage} from '../pages/queuePages';
import {useQueues} from './useQueues';

interface Props {
  operator: User;
  current: ConsolePage;
  onOpen: (page: ConsolePage) => void;
}

export function Sidebar({operator, current, onOpen}: Props): ReactElement {
  const {t} = useTranslation(['console', 'translation']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {currentData: queues} = useQueues();
  return (
    <>
      <Label>{t('name')}</Label>
      <Stack role="navigation" gap={0} style={styles.links}>
        {pages.map(page => {
          const open = page === current;
          const waiting = page.queue && queues?.[page.queue];
          return (
            <Touchable
              key={page.path}
              aria-current={open && 'page'}
              onPress={() => onOpen(page)}
              style={[styles.link, open && styles.open]}>
              <Icon name={page.icon} size={22} tone={open ? 'primary' : 'muted'} />
              <Text variant="strong" tone={open ? 'primary' : 'text'} style={styles.title}>
                {t(page.title)}
              </Text>
              {waiting ? <Badge sentence tone="gold" label={String(waiting)} /> : null}
            </Touchable>
          );
        })}
      </Stack>
      <Preferences />
      <Row
        leading={<Avatar name={operator.displayName} />}
        title={formatPhone(operator.phone)}
        subtitle={t('operator')}
        trailing={
          <IconButton
            icon="logout"
            tone="muted"
            label={t('translation:profile.signOut')}
            onPress={() => dispatch(signOut())}
          />
        }
      />
    </>
  );
}

const useStyles = makeStyles(theme => ({
  links: {flexGrow: 1},
  link: {
    minHeight: 44,
    paddingHorizontal: 14,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  open: {backgroundColor: tint(theme, 'primary')},
  title: {flex: 1},
}));
