import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Group} from '../../../../models/community';
import {groupDigits} from '../../../../models/money';
import {Badge, Card, Divider, Icon, Stack, Text} from '../../../components';
import {SubjectHeading} from '../../learn/components/SubjectHeading';

export function GroupCard({group, onPress}: {group: Group; onPress?: () => void}): ReactElement {
  const {t} = useTranslation();
  const {members: count} = group;
  return (
    <Card onPress={onPress}>
      <SubjectHeading subject={group.subject} title={group.name} summary={group.about} />
      <Divider />
      <Stack row gap={6}>
        <Icon name="account-group-outline" tone="muted" />
        <Stack fill>
          <Text variant="caption" tone="muted">
            {count > 0
              ? t('community.members', {count, number: groupDigits(count)})
              : t('community.noMembers')}
          </Text>
        </Stack>
        {group.joined && <Badge tone="success" icon="check-bold" label={t('community.joined')} />}
      </Stack>
    </Card>
  );
}
