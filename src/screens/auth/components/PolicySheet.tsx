import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet, Stack, Text} from '../../../components';

export type Policy = 'terms' | 'money' | 'ranking' | 'privacy';

interface Props {
  policy: Policy | undefined;
  onClose: () => void;
}

export function PolicySheet({policy, onClose}: Props): ReactElement | null {
  const {t} = useTranslation();
  return policy ? (
    <Sheet visible title={t(`policies.${policy}.title`)} onClose={onClose}>
      {t(`policies.${policy}.sections`, {returnObjects: true}).map(({heading, body}) => (
        <Stack key={heading} gap={2}>
          <Text role="heading" variant="strong">
            {heading}
          </Text>
          <Text tone="muted">{body}</Text>
        </Stack>
      ))}
    </Sheet>
  ) : null;
}
