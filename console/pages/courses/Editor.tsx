import {type ReactElement, type ReactNode, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  BottomBar,
  Button,
  ErrorNotice,
  LeaveSheet,
  ScrollBody,
  Stack,
} from '../../../src/components';
import {goTo} from '../../frame/address';
import {BackHeading} from '../../frame/parts';
import {type Draft, type DraftOptions, useDraft} from '../../frame/useDraft';

export function useCourseDraft<Values extends FieldValues>(
  options: DraftOptions<Values>,
): Draft<Values> {
  const {t} = useTranslation('console');
  return useDraft({...options, savedText: t('courses.saved'), onClose: () => goTo('courses')});
}

interface Props<Values extends FieldValues> {
  title: string;
  form: Draft<Values>;
  children: ReactNode;
}

export function Editor<Values extends FieldValues>({
  title,
  form,
  children,
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  const leave = (): void => (form.unsaved ? setAsking(true) : form.close());
  return (
    <>
      <ScrollBody>
        <BackHeading title={title} onBack={leave} />
        {children}
      </ScrollBody>
      <BottomBar>
        <Stack fill>
          <ErrorNotice {...form.failure} />
          <Stack row>
            <Button fill variant="outline" label={t('common.cancel')} onPress={leave} />
            <Button fill label={t('common.save')} onPress={form.submit} />
          </Stack>
        </Stack>
      </BottomBar>
      <LeaveSheet visible={asking} onLeave={form.close} onStay={() => setAsking(false)} />
    </>
  );
}
