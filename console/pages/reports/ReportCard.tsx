import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {formatPhone} from '../../../models/fields';
import {
  type Exhibit,
  outcomesOf,
  type Report,
  type ReportKind,
  type ReportOutcome,
} from '../../../models/reports';
import {formatMoment} from '../../../models/time';
import {
  Badge,
  Button,
  Card,
  type IconName,
  Notice,
  Row,
  Stack,
  Text,
} from '../../../src/components';
import {makeStyles} from '../../../src/context/ThemeContext';
import {LongText} from '../../../src/screens/product/components/LongText';
import {Thumbnails} from '../../../src/screens/product/components/Thumbnails';
import {Stars} from '../../../src/screens/reviews/components/Stars';
import {goTo} from '../../frame/address';

const icons: Record<ReportKind, IconName> = {
  review: 'comment-text-outline',
  product: 'package-variant-closed',
  post: 'forum-outline',
  reply: 'reply-outline',
  code: 'qrcode-remove',
};

interface Props {
  report: Report;
  onDecide: (outcome: ReportOutcome) => void;
}

export function ReportCard({report, onDecide}: Props): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'reports'});
  const {t: inApp} = useTranslation();
  const styles = useStyles();
  const {kind, status, decidedAt, authorId} = report;
  return (
    <Card role="article" aria-label={report.exhibit.title} style={styles.card}>
      <Row
        icon={icons[kind]}
        title={t(`kinds.${kind}`)}
        subtitle={formatMoment(report.createdAt)}
        trailing={
          <Badge
            sentence
            tone={status === 'open' ? 'danger' : 'text'}
            label={t('reporters', {count: report.reporters})}
          />
        }
      />
      <ExhibitView key={report.id} {...report.exhibit} />
      {authorId && (
        <Row
          icon="account-search-outline"
          title={t(kind === 'product' ? 'openOwner' : 'openAuthor')}
          onPress={() => goTo('find', 'user', authorId)}
        />
      )}
      {report.complaints.map(({reason, note, phone}, at) => (
        <Stack key={at} gap={0}>
          <Text variant="caption" tone="muted">
            <Text variant="strong">{inApp(`reports.reasons.${reason}`)}</Text> ·{' '}
            {phone ? formatPhone(phone) : t('guest')}
          </Text>
          {note ? <Text>{note}</Text> : null}
        </Stack>
      ))}
      <Stack style={styles.last}>
        {status !== 'open' && decidedAt && (
          <Notice
            icon="gavel"
            tone={status === 'taken_down' ? 'gold' : 'success'}
            text={`${t(`${status}.done`)}: ${report.note}\n${formatMoment(decidedAt)}`}
          />
        )}
        <Stack row wrap justify="flex-end" gap={8}>
          {outcomesOf(report).map(outcome => (
            <Button
              key={outcome}
              small
              variant={outcome === 'taken_down' ? 'danger' : 'outline'}
              label={t(`${outcome}.action`)}
              onPress={() => onDecide(outcome)}
              style={styles.button}
            />
          ))}
        </Stack>
      </Stack>
    </Card>
  );
}

function ExhibitView({
  title,
  storeName,
  author = storeName,
  stars,
  text,
  pictures,
  reply,
}: Exhibit): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'reports'});
  return (
    <Stack gap={6} style={useStyles().exhibit}>
      <Stack gap={0}>
        <Text selectable variant="strong">
          {title}
        </Text>
        {author ? (
          <Text variant="caption" tone="primary">
            {author}
          </Text>
        ) : null}
      </Stack>
      {stars ? <Stars stars={stars} /> : null}
      {text ? <LongText text={text} /> : null}
      <Thumbnails urls={pictures} size={88} onOpen={url => Linking.openURL(url)} />
      {reply ? <Text>{t('reply', {reply})}</Text> : null}
    </Stack>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {flexGrow: 1, padding: 18},
  exhibit: {padding: 14, borderRadius: 14, backgroundColor: colors.background},
  last: {marginTop: 'auto'},
  button: {flexGrow: 1, maxWidth: 260},
}));
