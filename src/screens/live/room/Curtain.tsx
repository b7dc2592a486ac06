import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {type IconName, IconTile, Stack, Text} from '../../../components';
import {makeStyles, useTheme} from '../../../context/ThemeContext';

interface Props {
  /** Blurred behind the words. */
  coverUrl?: string | null;
  /** Without one, a spinner shows. */
  icon?: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** Stands in front of the video, and says why it is not playing. */
export function Curtain({coverUrl, icon, title, message, children}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={StyleSheet.absoluteFill}>
      {coverUrl && (
        <Image source={{uri: coverUrl}} blurRadius={24} style={StyleSheet.absoluteFill} />
      )}
      <Stack fill role="status" align="center" justify="center" style={styles.words}>
        {icon ? (
          <IconTile name={icon} size={64} />
        ) : (
          <ActivityIndicator aria-hidden size="large" color={colors.onFill} />
        )}
        <Stack gap={4}>
          <Text center variant="heading" tone="onFill">
            {title}
          </Text>
          {message && <Text center>{message}</Text>}
        </Stack>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  words: {paddingHorizontal: 32, backgroundColor: `${colors.background}C7`},
}));
