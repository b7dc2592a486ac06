import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {smallPicture} from '../../../../models/uploads';
import {Icon, Picture, Text, Touchable} from '../../../components';
import {useOpenTab} from '../../../hooks/useOpenTab';
import {useRefetchOnReturn} from '../../../hooks/useRefetchOnReturn';
import {useLivesInfiniteQuery} from '../../../services/livesApi';
import {Strip} from '../../home/components/Strip';
import {LiveBadge} from './LiveBadge';
import {Shade} from './Shade';

export function LiveStrip(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const query = useLivesInfiniteQuery({status: 'live', limit: 10});
  useRefetchOnReturn(query);
  return (
    <Strip title={t('live.now')} onSeeAll={() => openTab('Live')}>
      {query.currentData?.pages[0]?.items.map(live => (
        <Touchable
          key={live.id}
          onPress={() => navigation.navigate('LiveRoom', {id: live.id})}
          style={styles.tile}>
          <Picture
            uri={live.coverUrl && smallPicture(live.coverUrl)}
            placeholder={<Icon name="video-outline" size={36} tone="primary" />}
          />
          <Shade edge="bottom" height={76} />
          <View style={[StyleSheet.absoluteFill, styles.words]}>
            <Text variant="caption" weight={700} tone="onFill" numberOfLines={2}>
              {live.title}
            </Text>
            <LiveBadge live={live} />
          </View>
        </Touchable>
      ))}
    </Strip>
  );
}

const styles = StyleSheet.create({
  tile: {width: 132, borderRadius: 16, overflow: 'hidden'},
  // Reversed, so that the title is read first.
  words: {padding: 8, flexDirection: 'column-reverse', justifyContent: 'space-between'},
});
