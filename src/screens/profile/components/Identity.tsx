import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {User} from '../../../../models/accounts';
import {formatPhone} from '../../../../models/fields';
import {isMember} from '../../../../models/pricing';
import type {Store} from '../../../../models/stores';
import {Avatar, Badge, Stack, Text} from '../../../components';
import {useUser} from '../../../hooks/useStore';

const badges = {
  guest: {icon: 'eye-outline', tone: 'text'},
  buyer: {icon: 'shopping-outline', tone: 'primary'},
  seller: {icon: 'factory', tone: 'primary'},
  member: {icon: 'crown', tone: 'gold'},
} as const;

function standingOf(user: User | null): keyof typeof badges {
  if (!user) {
    return 'guest';
  }
  if (isMember(user, new Date())) {
    return 'member';
  }
  return user.roles.includes('seller') ? 'seller' : 'buyer';
}

interface Props {
  /** On an indigo ground. */
  onFill?: boolean;
  /** Shown in place of the user's own name. */
  store?: Store;
  trailing?: ReactNode;
}

/** Who is using the app: initials, name and role. */
export function Identity({onFill, store, trailing}: Props): ReactElement {
  const {t} = useTranslation();
  const user = useUser();
  const name = store?.name ?? user?.displayName;
  const standing = store ? 'seller' : standingOf(user);
  const {icon, tone} = badges[standing];
  return (
    <Stack row>
      <Avatar name={name} uri={store?.logoUrl} size={56} onFill={onFill} />
      <Stack fill gap={3}>
        <Text variant="heading" tone={onFill ? 'onFill' : 'text'} numberOfLines={3}>
          {user ? name || formatPhone(user.phone) : t('profile.greeting')}
        </Text>
        {user?.displayName && !onFill ? <Text tone="muted">{formatPhone(user.phone)}</Text> : null}
        <Badge
          icon={icon}
          tone={onFill ? 'onFill' : tone}
          label={t(`profile.standing.${standing}`)}
        />
      </Stack>
      {trailing}
    </Stack>
  );
}
