import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {Image, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useOnline} from '../context/ConnectivityContext';
import {makeStyles} from '../context/ThemeContext';
import {tint} from '../utils/theme';
import {Icon} from './Icon';

interface Props {
  /** An absolute address. */
  uri: string | null | undefined;
  /** The side of a rounded thumbnail. Without it, the picture is a square as wide as its parent. */
  size?: number;
  /** Takes the height that its parent has left, instead. */
  fill?: boolean;
  /** Leave it out where the text beside the picture says the same. */
  label?: string;
  fit?: 'cover' | 'contain';
  /** Drawn when there is no picture or it fails to load. Reconnecting tries again. */
  placeholder?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Picture({
  uri,
  size,
  fill,
  label,
  fit = 'cover',
  placeholder,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const online = useOnline();
  // Lists reuse a cell for other items, so the failure belongs to the address.
  const [failedUri, setFailedUri] = useState<string>();
  useEffect(() => {
    if (online) {
      setFailedUri(undefined);
    }
  }, [online]);
  const shape = size ? [styles.thumbnail, {width: size, height: size}] : styles.square;
  return (
    <View style={[styles.frame, fill ? styles.filling : shape, style]}>
      {uri && uri !== failedUri ? (
        <Image
          key={uri}
          source={{uri}}
          accessible={!!label}
          aria-label={label}
          resizeMode={fit}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (placeholder ?? <Icon name="image-outline" size={size ? size * 0.4 : 48} tone="primary" />)
      )}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tint(theme, 'primary'),
  },
  thumbnail: {borderRadius: 12},
  filling: {flex: 1},
  square: {width: '100%', aspectRatio: 1},
}));
