import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Customer} from '../../../../../models/customers';
import {Avatar, Stack, Text, useNarrow} from '../../../../components';

interface Props {
  customer: Customer;
  /** Follows the province. */
  detail: string;
  trailing?: ReactNode;
}

export function CustomerRow({customer, detail, trailing}: Props): ReactElement {
  const {t} = useTranslation();
  const narrow = useNarrow();
  const {name, deleted, province} = customer;
  return (
    <Stack row>
      {!narrow && <Avatar name={name} />}
      <Stack fill gap={2}>
        <Text variant="strong" tone={deleted ? 'muted' : 'text'} numberOfLines={2}>
          {deleted ? t('customers.deleted') : name}
        </Text>
        <Text variant="caption" tone="muted">
          {[province, detail].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      {trailing}
    </Stack>
  );
}
