import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Carousel, type CarouselPanGesture} from 'react-native-reanimated-carousel';
import {smallPicture} from '../../../../models/uploads';
import {Badge, Picture, Touchable} from '../../../components';
import {layout} from '../../../utils/theme';
import {PictureViewer} from './PictureViewer';
import {swiping} from './swiping';

/** Leaves the price, the title and the options in view beneath it. */
export function useGallerySize(): {width: number; height: number} {
  const {width, height} = useWindowDimensions();
  return {width, height: Math.round(Math.min(width, height * 0.4))};
}

/** An upward drag is left to the page. */
function sidewaysOnly(pan: CarouselPanGesture): void {
  pan.activeOffsetX([-10, 10]);
  pan.config.touchAction = 'pan-y';
}

export function Gallery({images}: {images: string[]}): ReactElement {
  const {t} = useTranslation();
  const size = useGallerySize();
  const frame = {aspectRatio: size.width / size.height};
  const [shown, setShown] = useState(0);
  // Full pictures that nobody has swiped to would hold up a slow link.
  const [furthest, setFurthest] = useState(0);
  const [enlarged, setEnlarged] = useState<number>();
  // A mouse drag ends in a click, which must not open the picture.
  const dragged = useRef(false);

  function watchTouch(): false {
    dragged.current = false;
    return false;
  }

  if (images.length === 0) {
    return <Picture uri={null} style={frame} />;
  }
  return (
    <View onStartShouldSetResponderCapture={watchTouch}>
      <Carousel
        // It would keep the size that its pictures were first drawn at.
        key={`${size.width}×${size.height}`}
        defaultIndex={shown}
        data={images}
        {...swiping}
        style={size}
        scrollEnabled={images.length > 1}
        onConfigurePanGesture={sidewaysOnly}
        onScrollStart={() => (dragged.current = true)}
        onSnapToItem={index => {
          setShown(index);
          setFurthest(Math.max(furthest, index));
        }}
        renderItem={({item, index}) => (
          <Touchable
            aria-hidden
            tabIndex={-1}
            onPress={() => dragged.current || setEnlarged(index)}>
            {/* The list's small copy is already here, and shows until the full one has loaded. */}
            <Picture uri={smallPicture(item)} style={frame} />
            {index <= furthest && (
              <Picture uri={item} placeholder={<></>} style={[frame, styles.over]} />
            )}
          </Touchable>
        )}
      />
      <Touchable
        aria-label={t('catalogue.product.picture', {at: shown + 1, of: images.length})}
        style={styles.counter}
        onPress={() => setEnlarged(shown)}>
        <Badge
          sentence
          icon="arrow-expand"
          tone="onFill"
          label={`${shown + 1} / ${images.length}`}
        />
      </Touchable>
      {enlarged !== undefined && (
        <PictureViewer images={images} first={enlarged} onClose={() => setEnlarged(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  over: {position: 'absolute', backgroundColor: 'transparent'},
  counter: {position: 'absolute', right: 0, bottom: 0, padding: layout.gap},
});
