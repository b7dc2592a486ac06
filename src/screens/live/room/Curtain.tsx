import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {smallPicture} from '../../../../models/uploads';
import {type IconName, IconTile, Stack, Text} from '../../../components';
import {makeStyles, useTheme} from '../../../context/ThemeContext';

/** The store's name and the offline banner. */
const HEAD_HEIGHT = 104;

interface Props {
  /** Blurred behind the words. */
  coverUrl?: string | null;
  /** Without one, a spinner shows. */
  icon?: IconName;
  title: string;
  message?: string;
  /** Otherwise the words keep to the top, clear of the comments. */
  centred?: boolean;
  children?: ReactNode;
}

/** Stands in front of the video, and says why it is not playing. */
export function Curtain({coverUrl, icon, title, message, centred, children}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  return (
    <View style={StyleSheet.absoluteFill}>
      {coverUrl && (
        <Image
          source={{uri: smallPicture(coverUrl)}}
          blurRadius={24}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.veil]} />
      <Stack
        fill={centred}
        row={!centred}
        role="status"
        align="center"
        justify="center"
        style={[styles.notice, !centred && {paddingTop: top + HEAD_HEIGHT}]}>
        {icon ? (
          <IconTile name={icon} size={centred ? 64 : 44} />
        ) : (
          <ActivityIndicator aria-hidden size="large" color={colors.onFill} />
        )}
        <Stack gap={4} style={styles.words}>
          <Text center={centred} variant="heading" tone="onFill">
            {title}
          </Text>
          {message && <Text center={centred}>{message}</Text>}
        </Stack>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  veil: {backgroundColor: `${colors.background}C7`},
  notice: {paddingHorizontal: 32},
  words: {flexShrink: 1},
}));
