import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Picture, Stack, Text} from '../../../components';
import {typography} from '../../../utils/theme';

const PADDING = 10;
/** Below this width, at the usual size of text, a long copy would leave only a strip of picture. */
const NARROW = 360;

interface Props {
  picture?: string;
  title: string;
  copy: string;
}

/** As high as a picture with a title of two lines. The picture gives way to a longer text. */
export function AdFace({picture, title, copy}: Props): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const spared = width / fontScale < NARROW ? 2 : 0;
  const twoLines = 2 * Number(typography.chip.lineHeight) * fontScale;
  const holdsTitle = copy.includes(title);
  return (
    <View style={[styles.face, {paddingBottom: PADDING + twoLines}]}>
      <View style={styles.square} />
      <View style={StyleSheet.absoluteFill}>
        <Picture uri={picture} fill />
        <Stack gap={2} style={styles.texts}>
          <Text variant="chip" weight={700} numberOfLines={holdsTitle ? 5 - spared : 2}>
            {holdsTitle ? copy : title}
          </Text>
          {!holdsTitle && (
            <Text variant="caption" tone="muted" numberOfLines={4 - spared}>
              {copy}
            </Text>
          )}
        </Stack>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {flexGrow: 1},
  square: {aspectRatio: 1},
  texts: {paddingHorizontal: PADDING, paddingTop: PADDING},
});
