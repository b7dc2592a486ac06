import type {ReactElement} from 'react';
import type {ReturnActor} from '../../../../models/returnFlow';
import {formatMoment} from '../../../../models/time';
import {type IconName, Row, Stack, Text} from '../../../components';
import type {Accent} from '../../../utils/theme';
import {Thumbnails} from '../../product/components/Thumbnails';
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
  const {by, title, words, photos, at} = statement;
  return (
    <Stack gap={8}>
      <Row {...looks[by]} title={title} subtitle={formatMoment(at)} />
      {words ? <Text selectable>{words}</Text> : null}
      <Thumbnails urls={photos} size={photoSize} onOpen={onOpenPhoto} />
    </Stack>
  );
}
