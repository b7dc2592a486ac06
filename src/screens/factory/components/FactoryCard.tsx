import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Factory} from '../../../../models/stores';
import {formatDate} from '../../../../models/time';
import {Avatar, Badge, Card, Divider, KeyValue, Stack, Text} from '../../../components';
import {LongText} from '../../product/components/LongText';

export function FactoryCard({factory}: {factory: Factory}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <Stack row>
        <Avatar name={factory.name} uri={factory.logoUrl} size={64} />
        <Stack fill gap={4}>
          <Text role="heading" variant="heading">
            {factory.name}
          </Text>
          <Badge
            sentence
            icon="check-decagram"
            tone="success"
            label={t('catalogue.factory.verified')}
          />
        </Stack>
      </Stack>
      {factory.about ? <LongText text={factory.about} /> : null}
      <Divider />
      <KeyValue label={t('catalogue.search.province')} value={factory.province} />
      <KeyValue label={t('catalogue.factory.regNumber')} value={factory.regNumber} />
      <KeyValue label={t('catalogue.factory.since')} value={formatDate(factory.createdAt)} />
    </Card>
  );
}
