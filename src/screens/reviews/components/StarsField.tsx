import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {STARS} from '../../../../models/reviews';
import {Stack, Text, Touchable} from '../../../components';
import {FieldAnchor} from '../../forms/FieldAnchor';
import {Stars} from './Stars';

/** Edits the `stars` of the form around it. The library's stars have no labels, so radios lie over them. */
export function StarsField(): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController<{stars: number}>({name: 'stars'});
  const chosen = STARS.find(stars => stars === field.value);
  return (
    <FieldAnchor ref={field.ref}>
      <Stack align="center" gap={6}>
        <Text center variant="heading">
          {t('reviews.form.stars')}
        </Text>
        <View>
          <View aria-hidden>
            <Stars stars={field.value} size={42} />
          </View>
          <View
            role="radiogroup"
            aria-label={t('reviews.form.stars')}
            style={[StyleSheet.absoluteFill, styles.radios]}>
            {STARS.map(stars => (
              <Touchable
                key={stars}
                role="radio"
                aria-checked={stars === chosen}
                aria-label={t('reviews.stars', {count: stars})}
                onPress={() => field.onChange(stars)}
                style={styles.radio}
              />
            ))}
          </View>
        </View>
        {fieldState.error ? (
          <Text role="alert" tone="danger">
            {t('reviews.form.chooseStars')}
          </Text>
        ) : (
          <Text variant={chosen ? 'strong' : 'body'} tone={chosen ? 'gold' : 'muted'}>
            {t(chosen ? `reviews.form.meanings.of${chosen}` : 'reviews.form.tapStars')}
          </Text>
        )}
      </Stack>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({radios: {flexDirection: 'row'}, radio: {flex: 1}});
