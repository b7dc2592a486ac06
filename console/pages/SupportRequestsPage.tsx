import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatPhone} from '../../models/fields';
import {
  answerRequestRoute,
  type ReceivedRequest,
  receivedRequestsRoute,
  supportStatuses,
} from '../../models/supportRequests';
import {
  Avatar,
  Button,
  Card,
  ChipTabs,
  ConfirmSheet,
  Divider,
  EmptyState,
  ErrorNotice,
  FormField,
  PagedList,
  Row,
  Stack,
} from '../../src/components';
import {useToast} from '../../src/context/ToastContext';
import {useApiForm} from '../../src/hooks/useApiForm';
import {LongText} from '../../src/screens/product/components/LongText';
import {RequestCard} from '../../src/screens/supportRequests/RequestCard';
import {api} from '../../src/services';
import {mutation, pagedQuery} from '../../src/services/endpoints';
import {goTo, useAddress} from '../frame/address';
import {useColumns} from '../frame/useColumns';

const {useReceivedRequestsInfiniteQuery, useAnswerRequestMutation} = api.injectEndpoints({
  endpoints: build => ({
    receivedRequests: pagedQuery(build, receivedRequestsRoute, {providesTags: ['SupportRequest']}),
    answerRequest: mutation(build, answerRequestRoute, {invalidatesTags: ['SupportRequest']}),
  }),
});

export function SupportRequestsPage(): ReactElement {
  const {t} = useTranslation(['console', 'translation']);
  const status = useAddress()[1] === 'closed' ? 'closed' : 'open';
  const [answering, setAnswering] = useState<{request: ReceivedRequest; visible: boolean}>();
  return (
    <>
      <ChipTabs
        options={supportStatuses.map(value => ({
          value,
          label: t(`translation:supportRequests.status.${value}`),
        }))}
        value={status}
        onChange={chosen => goTo('support-requests', chosen)}
      />
      <PagedList
        key={status}
        query={useReceivedRequestsInfiniteQuery({status})}
        columns={useColumns()}
        renderItem={request => (
          <RequestCard request={request}>
            <Stack gap={10} style={styles.foot}>
              <Divider />
              <Row
                leading={<Avatar name={request.name} size={40} />}
                title={request.name || t('translation:community.nameless')}
                subtitle={formatPhone(request.phone)}
                onPress={() => goTo('find', 'user', request.userId)}
              />
              {request.status === 'open' && (
                <Button
                  small
                  label={t('supportRequests.answer')}
                  onPress={() => setAnswering({request, visible: true})}
                />
              )}
            </Stack>
          </RequestCard>
        )}
        empty={
          <EmptyState
            icon="handshake-outline"
            title={t(`supportRequests.empty.${status}`)}
            message={t('supportRequests.emptyHint')}
          />
        }
      />
      {answering && (
        <AnswerSheet
          key={answering.request.id}
          {...answering}
          onClose={() => setAnswering({...answering, visible: false})}
        />
      )}
    </>
  );
}

interface SheetProps {
  request: ReceivedRequest;
  visible: boolean;
  onClose: () => void;
}

function AnswerSheet({request: {id, code, note}, ...sheet}: SheetProps): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'supportRequests'});
  const toast = useToast();
  const [send] = useAnswerRequestMutation();
  const form = useApiForm({
    schema: answerRequestRoute.body,
    defaultValues: {answer: ''},
    save: ({answer}) => send({id, answer}).unwrap(),
    onSaved() {
      sheet.onClose();
      toast.success(t('done', {code}));
    },
  });
  return (
    <ConfirmSheet
      {...sheet}
      title={`${t('answer')} · ${code}`}
      message={t('consequences')}
      confirmLabel={t('send')}
      onConfirm={form.submit}>
      <Card>
        <LongText text={note} />
      </Card>
      <FormField autoFocus multiline control={form.control} name="answer" label={t('text')} />
      <ErrorNotice {...form.failure} />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({foot: {marginTop: 'auto'}});
