import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {replyToReviewRoute, type Review} from '../../../../models/reviews';
import {Card, ConfirmSheet, ErrorNotice, FormField, Text} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {useApiForm} from '../../../hooks/useApiForm';
import {useReplyToReviewMutation} from '../../../services/reviewsApi';
import {Stars} from '../../reviews/components/Stars';

interface Props {
  review: Review;
  visible: boolean;
  onClose: () => void;
}

export function ReplySheet({review, ...sheet}: Props): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const [reply] = useReplyToReviewMutation();
  const form = useApiForm({
    schema: replyToReviewRoute.body,
    defaultValues: {text: ''},
    save: ({text}) => reply({id: review.id, text}).unwrap(),
    onSaved() {
      sheet.onClose();
      toast.success(t('reviews.reply.sent'));
    },
  });
  return (
    <ConfirmSheet
      {...sheet}
      title={t('reviews.reply.title')}
      message={t('reviews.reply.consequences')}
      confirmLabel={t('reviews.reply.send')}
      onConfirm={form.submit}>
      <Card>
        <Stars stars={review.stars} />
        <Text numberOfLines={4}>{review.text || review.title}</Text>
      </Card>
      <FormField multiline control={form.control} name="text" label={t('reviews.reply.text')} />
      <ErrorNotice {...form.failure} />
    </ConfirmSheet>
  );
}
