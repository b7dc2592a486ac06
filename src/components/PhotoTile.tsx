import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {makeStyles} from '../context/ThemeContext';
import {layout} from '../utils/theme';
import {Badge} from './Badge';
import {Icon} from './Icon';
import {Picture} from './Picture';
import {Text} from './Text';
import {Touchable} from './Touchable';

const SIDE = 82;

/** The dashed box that adds a photo. */
export function UploadBox({label, onPress}: {label?: string; onPress: () => void}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={[styles.tile, styles.centred, styles.dashed]}>
      <Icon name="camera-plus-outline" size={26} tone="primary" />
      <Text center variant="tab" tone="primary">
        {label ?? t('common.addPhoto')}
      </Text>
    </Touchable>
  );
}

interface Props {
  uri: string;
  /** Its spoken name, such as "ảnh 2". */
  label: string;
  /** A word on the picture, such as "Cover". */
  badge?: string;
  /** From 0 to 1, while it uploads. */
  progress?: number;
  /** Given when the upload has failed. */
  onRetry?: () => void;
  onPress?: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  uri,
  label: photo,
  badge,
  progress,
  onRetry,
  onPress,
  onRemove,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const veil = [StyleSheet.absoluteFill, styles.centred, styles.shaded];
  const percent = Math.round((progress ?? 0) * 100);
  const Frame = onPress ? Touchable : View;
  return (
    <View style={styles.tile}>
      <Frame onPress={onPress}>
        <Picture uri={uri} size={SIDE} label={photo} />
        {badge ? (
          <View style={styles.badge}>
            <Badge tone="onFill" label={badge} />
          </View>
        ) : null}
      </Frame>
      {progress !== undefined && (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.uploadingPhoto', {photo})}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={veil}>
          <View style={styles.track}>
            <View style={[styles.done, {width: `${percent}%`}]} />
          </View>
        </View>
      )}
      {onRetry && (
        <Touchable aria-label={t('common.retryPhoto', {photo})} onPress={onRetry} style={veil}>
          <Icon name="refresh" size={24} tone="onFill" />
          <Text variant="tab" tone="onFill">
            {t('common.retry')}
          </Text>
        </Touchable>
      )}
      <Touchable
        aria-label={t('common.removePhoto', {photo})}
        onPress={onRemove}
        style={styles.remove}>
        <View style={[styles.cross, styles.shaded]}>
          <Icon name="close" size={14} tone="onFill" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  tile: {width: SIDE, height: SIDE, borderRadius: 12, overflow: 'hidden'},
  centred: {alignItems: 'center', justifyContent: 'center', gap: 2},
  dashed: {borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.primary},
  shaded: {backgroundColor: colors.scrim},
  badge: {position: 'absolute', left: 4, right: 4, bottom: 4},
  track: {width: '70%', borderRadius: 3, backgroundColor: colors.muted},
  done: {height: 6, borderRadius: 3, backgroundColor: colors.onFill},
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: layout.target,
    height: layout.target,
    padding: 4,
    alignItems: 'flex-end',
  },
  cross: {padding: 4, borderRadius: 11},
}));
