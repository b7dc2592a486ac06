import {type ReactElement, useContext, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Modal, StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePinchGesture,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton, Stack, Text} from '../../../components';
import {CoveredContext} from '../../../context/CoveredContext';
import {swiping} from './swiping';

interface Props {
  images: string[];
  first: number;
  onClose: () => void;
}

/** Two fingers are left to the pinch. */
function oneFinger(pan: CarouselPanGesture): void {
  pan.maxPointers(1);
}

/** A product's pictures, whole and as large as the screen allows. */
export function PictureViewer({images, first, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const carousel = useRef<CarouselRef>(null);
  const [shown, setShown] = useState(first);
  return (
    <Modal
      visible={!useContext(CoveredContext)}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('catalogue.product.picture', {at: shown + 1, of: images.length})}
      onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.viewer, {paddingTop: top, paddingBottom: bottom}]}>
        <Stack row justify="flex-end" style={styles.bar}>
          <IconButton icon="close" tone="onFill" label={t('common.close')} onPress={onClose} />
        </Stack>
        <Carousel
          ref={carousel}
          data={images}
          {...swiping}
          defaultIndex={first}
          style={[styles.fill, {width}]}
          onConfigurePanGesture={oneFinger}
          onSnapToItem={setShown}
          renderItem={({item}) => <Pinchable uri={item} />}
        />
        <Stack row justify="center" style={styles.bar}>
          <IconButton
            icon="chevron-left"
            tone="onFill"
            label={t('catalogue.product.previousPicture')}
            disabled={shown === 0}
            onPress={() => carousel.current?.prev()}
          />
          <Text variant="strong" tone="onFill">
            {shown + 1} / {images.length}
          </Text>
          <IconButton
            icon="chevron-right"
            tone="onFill"
            label={t('catalogue.product.nextPicture')}
            disabled={shown === images.length - 1}
            onPress={() => carousel.current?.next()}
          />
        </Stack>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Grows around the fingers, and settles back when they lift. */
function Pinchable({uri}: {uri: string}): ReactElement {
  const scale = useSharedValue(1);
  const focus = useSharedValue({x: 0, y: 0});
  const pinch = usePinchGesture({
    onUpdate: event => {
      focus.set({x: event.focalX, y: event.focalY});
      scale.set(Math.max(1, event.scale));
    },
    onDeactivate: () => scale.set(withTiming(1)),
  });
  const zoom = useAnimatedStyle(() => ({
    transform: [
      {translateX: focus.get().x * (1 - scale.get())},
      {translateY: focus.get().y * (1 - scale.get())},
      {scale: scale.get()},
    ],
  }));
  return (
    <GestureDetector gesture={pinch}>
      <View style={styles.fill}>
        <Animated.View style={[styles.zoomed, zoom]}>
          <Image source={{uri}} resizeMode="contain" style={styles.fill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: 'black'},
  bar: {padding: 8},
  fill: {flex: 1},
  zoomed: {flex: 1, transformOrigin: 'left top'},
});
