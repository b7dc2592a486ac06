import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SupportRequest} from '../../../models/supportRequests';
import {formatDate, formatMoment} from '../../../models/time';
import {Badge, Card, type IconName, Mark, Row, Stack, Text, useNarrow} from '../../components';
import {makeStyles} from '../../context/ThemeContext';
import type {Accent} from '../../utils/theme';
import {LongText} from '../product/components/LongText';

export const kindLooks: Record<SupportRequest['kind'], {icon: IconName; tone: Accent}> = {
  media: {icon: 'bullhorn-outline', tone: 'primary'},
  finance: {icon: 'finance', tone: 'success'},
};

export function RequestCard({
  request,
  children,
}: {
  request: SupportRequest;
  children?: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const narrow = useNarrow();
  const {id, code, kind, status, answeredAt} = request;
  return (
    <Card role="article" aria-label={code} style={styles.card}>
      <Row
        {...kindLooks[kind]}
        title={t(`supportRequests.kinds.${kind}.title`)}
        subtitle={[code, formatDate(request.createdAt)].join(narrow ? '\n' : ' · ')}
        trailing={
          <Badge
            tone={status === 'open' ? 'gold' : 'success'}
            label={t(`supportRequests.status.${status}`)}
          />
        }
      />
      <LongText key={id} text={request.note} />
      {answeredAt ? (
        <Stack gap={8} style={styles.answer}>
          <Stack row wrap gap={8}>
            <Mark size={22} />
            <Text variant="strong">{t('common.appName')}</Text>
            <Text variant="caption" tone="muted">
              {formatMoment(answeredAt)}
            </Text>
          </Stack>
          <Text selectable>{request.answer}</Text>
        </Stack>
      ) : null}
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {flexGrow: 1},
  answer: {padding: 12, borderRadius: 14, backgroundColor: colors.background},
}));
