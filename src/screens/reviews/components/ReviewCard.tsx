import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Review} from '../../../../models/reviews';
import {formatDate} from '../../../../models/time';
import {Badge, Card, IconButton, Stack, Text} from '../../../components';
import {makeStyles} from '../../../context/ThemeContext';
import {LongText} from '../../product/components/LongText';
import {Thumbnails} from '../../product/components/Thumbnails';
import {Stars} from './Stars';

export interface ReviewCardProps {
  review: Review;
  /** Where reviews of several products are listed together. */
  namesProduct?: boolean;
  onOpenPhoto: (review: Review, url: string) => void;
  onReport?: (review: Review) => void;
  children?: ReactNode;
}

export function ReviewCard({
  review,
  namesProduct,
  onOpenPhoto,
  onReport,
  children,
}: ReviewCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {id, label, text, reply, repliedAt} = review;
  return (
    <Card role="article">
      <Stack gap={2}>
        <Stack row gap={0} style={styles.top}>
          <Stack fill>
            <Stars stars={review.stars} />
          </Stack>
          <Badge tone="success" label={t('reviews.bought')} />
          {onReport && (
            <Stack style={styles.report}>
              <IconButton
                icon="flag-outline"
                size={18}
                tone="muted"
                label={t('reports.titles.review')}
                onPress={() => onReport(review)}
              />
            </Stack>
          )}
        </Stack>
        <Text variant="caption" tone="muted">
          <Text variant="chip">{review.author || t('reviews.anonymous')}</Text> ·{' '}
          {formatDate(review.createdAt)}
        </Text>
        {namesProduct && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {review.title}
          </Text>
        )}
        {label ? (
          <Text variant="caption" tone="muted">
            {t('reviews.variant', {label})}
          </Text>
        ) : null}
      </Stack>
      {text ? <LongText key={id} text={text} /> : null}
      <Thumbnails urls={review.photos} size={72} onOpen={url => onOpenPhoto(review, url)} />
      {reply && repliedAt ? (
        <Stack gap={2} style={styles.reply}>
          <Text variant="caption" weight={700} tone="primary">
            {t('reviews.factoryReply', {date: formatDate(repliedAt)})}
          </Text>
          <LongText key={id} text={reply} />
        </Stack>
      ) : null}
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  // The library leaves 3 points around each star.
  top: {marginLeft: -3, marginBottom: 2},
  report: {margin: -12, marginLeft: 0},
  reply: {padding: 12, borderRadius: 12, backgroundColor: colors.raised},
}));
