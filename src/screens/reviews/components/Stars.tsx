import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AirbnbRating} from 'react-native-ratings';
import {STARS} from '../../../../models/reviews';
import star from '../../../assets/star.png';
import {useTheme} from '../../../context/ThemeContext';

export function Stars({stars, size = 13}: {stars: number; size?: number}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  // The library's types leave out the second.
  const shades = {selectedColor: colors.star, unSelectedColor: colors.noStar};
  return (
    <View accessible role="img" aria-label={t('reviews.outOfFive', {stars})} style={styles.stars}>
      {/* React 19 ignores the library's defaults, so each is given here. */}
      <AirbnbRating
        {...shades}
        key={stars}
        isDisabled
        count={STARS.length}
        defaultRating={stars}
        showRating={false}
        size={size}
        starImage={star}
      />
    </View>
  );
}

const styles = StyleSheet.create({stars: {alignItems: 'flex-start', pointerEvents: 'none'}});
