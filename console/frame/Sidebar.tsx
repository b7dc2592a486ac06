import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {User} from '../../models/accounts';
import {formatPhone} from '../../models/fields';
import {queuesRoute} from '../../models/operatorMoney';
import {SECOND} from '../../models/time';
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
import {api} from '../../src/services';
import {signOut} from '../../src/services/authApi';
import {query} from '../../src/services/endpoints';
import {tint} from '../../src/utils/theme';
import {pages, type ConsolePage} from '../pages';

const ASK_EVERY = 30 * SECOND;

const {useQueuesQuery} = api.injectEndpoints({
  endpoints: build => ({
    queues: query(build, queuesRoute, {providesTags: ['Store', 'Money', 'Report', 'Chat']}),
  }),
});

interface Props {
  operator: User;
  current: ConsolePage;
  onOpen: (page: ConsolePage) => void;
}

export function Sidebar({operator, current, onOpen}: Props): ReactElement {
  const {t} = useTranslation(['console', 'translation']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {data: queues} = useQueuesQuery(undefined, {pollingInterval: ASK_EVERY});
  return (
    <>
      <Label>{t('name')}</Label>
      <Stack role="navigation" gap={4} style={styles.links}>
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
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  open: {backgroundColor: tint(theme, 'primary')},
  title: {flex: 1},
}));
