import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {LiveSession} from '../../../../models/lives';
import {formatMoment} from '../../../../models/time';
import {smallPicture} from '../../../../models/uploads';
import {Card, Icon, Picture, Stack, Text, Touchable, useNarrow} from '../../../components';
import {LiveBadge} from './LiveBadge';

interface Props {
  live: LiveSession;
  onPress?: () => void;
  children?: ReactNode;
}

export function LiveCard({live, onPress, children}: Props): ReactElement {
  const Frame = onPress ? Touchable : View;
  const moment = live.status !== 'live' && (live.startedAt ?? live.scheduledAt ?? live.endedAt);
  return (
    <Card>
      <Frame onPress={onPress}>
        <Stack row>
          <Picture
            uri={live.coverUrl && smallPicture(live.coverUrl)}
            size={useNarrow() ? 80 : 96}
            placeholder={<Icon name="video-outline" size={36} tone="primary" />}
          />
          <Stack fill gap={4}>
            <LiveBadge live={live} />
            <Text variant="strong" numberOfLines={2}>
              {live.title}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {live.storeName} · {live.province}
            </Text>
            {moment && (
              <Text variant="caption" weight={700} tone="primary">
                {formatMoment(moment)}
              </Text>
            )}
          </Stack>
          {onPress && <Icon name="chevron-right" tone="muted" />}
        </Stack>
      </Frame>
      {children}
    </Card>
  );
}
