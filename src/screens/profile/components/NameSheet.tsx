import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {editMeRoute} from '../../../../models/accounts';
import {Button, ErrorNotice, FormField, Sheet} from '../../../components';
import {useApiForm} from '../../../hooks/useApiForm';
import {useEditMeMutation} from '../../../services/authApi';

const schema = editMeRoute.body.pick({displayName: true});

interface Props {
  displayName: string;
  visible: boolean;
  onClose: () => void;
}

/** It stays mounted while closed, so a name that is half typed is still there on reopening. */
export function NameSheet({displayName, ...sheet}: Props): ReactElement {
  const {t} = useTranslation();
  const [editMe] = useEditMeMutation();
  const form = useApiForm({
    schema,
    defaultValues: {displayName},
    save: values => editMe(values).unwrap(),
    onSaved: sheet.onClose,
  });
  return (
    <Sheet
      {...sheet}
      title={t('profile.editName')}
      footer={
        <Button
          fill
          label={t('common.save')}
          busy={form.formState.isSubmitting}
          onPress={form.submit}
        />
      }>
      <FormField
        autoFocus
        control={form.control}
        name="displayName"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <ErrorNotice {...form.failure} />
    </Sheet>
  );
}
