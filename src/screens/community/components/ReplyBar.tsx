import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {writeReplyRoute} from '../../../../models/community';
import {BottomBar, ErrorNotice, FormField, SendButton, Stack} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {useApiForm} from '../../../hooks/useApiForm';
import {LeaveGuard} from '../../../navigations/LeaveGuard';
import {useWriteReplyMutation} from '../../../services/communityApi';

export function ReplyBar({postId}: {postId: string}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const [reply] = useWriteReplyMutation();
  const form = useApiForm({
    schema: writeReplyRoute.body,
    defaultValues: {body: ''},
    save: ({body}) => reply({id: postId, body}).unwrap(),
    onSaved(): void {
      form.reset({body: ''});
      Keyboard.dismiss();
      toast.success(t('community.reply.sent'));
    },
  });
  const {isSubmitting} = form.formState;
  return (
    <BottomBar>
      <Stack fill gap={8}>
        <ErrorNotice {...form.failure} />
        <Stack row gap={8} align="flex-start">
          <Stack fill>
            <FormField
              multiline
              control={form.control}
              name="body"
              label={t('community.reply.label')}
              readOnly={isSubmitting}
              style={styles.input}
            />
          </Stack>
          <View style={styles.send}>
            <SendButton
              label={t('community.reply.send')}
              onPress={form.unsaved && !isSubmitting ? form.submit : undefined}
            />
          </View>
        </Stack>
      </Stack>
      <LeaveGuard when={form.unsaved} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 0, maxHeight: 130, paddingTop: 8, paddingBottom: 8},
  send: {marginTop: 24},
});
