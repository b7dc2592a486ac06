import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Meter, Stack, Text} from '../../../components';
import type {Standing} from '../standing';

export function CourseMeter({done, total}: Standing): ReactElement {
  const {t} = useTranslation();
  const finished = done === total;
  return (
    <Stack row>
      <Stack fill>
        <Meter share={done / total} tone={finished ? 'success' : 'primary'} />
      </Stack>
      <Text variant="caption" weight={700} tone={finished ? 'success' : 'muted'}>
        {finished ? t('learn.finished') : t('learn.doneOf', {done, count: total})}
      </Text>
    </Stack>
  );
}
