import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReturnActor} from '../../../../models/returnFlow';
import {formatMoment} from '../../../../models/time';
import {smallPicture} from '../../../../models/uploads';
import {type IconName, Picture, Row, Stack, Text, Touchable} from '../../../components';
import type {Accent} from '../../../utils/theme';
import type {Statement} from '../statements';

const looks: Partial<Record<ReturnActor, {icon: IconName; tone: Accent}>> = {
  buyer: {icon: 'account-outline', tone: 'primary'},
  seller: {icon: 'factory', tone: 'success'},
  operator: {icon: 'scale-balance', tone: 'gold'},
};

interface Props {
  statement: Statement;
  photoSize: number;
  onOpenPhoto: (url: string) => void;
}

export function StatementView({statement, photoSize, onOpenPhoto}: Props): ReactElement {
  const {t} = useTranslation();
  const {by, title, words, photos, at} = statement;
  return (
    <Stack gap={8}>
      <Row {...looks[by]} title={title} subtitle={formatMoment(at)} />
      {words ? <Text selectable>{words}</Text> : null}
      {photos.length > 0 && (
        <Stack row wrap gap={8}>
          {photos.map((url, index) => (
            <Touchable
              key={index}
              aria-label={t('returns.openPhoto', {number: index + 1})}
              onPress={() => onOpenPhoto(url)}>
              <Picture uri={smallPicture(url)} size={photoSize} />
            </Touchable>
          ))}
        </Stack>
      )}
    </Stack>
  );
}
