import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd, groupDigits} from '../../../../../models/money';
import type {Overview} from '../../../../../models/overview';
import {smallPicture} from '../../../../../models/uploads';
import {Card, Picture, Stack, Text, Touchable} from '../../../../components';

export function BestSellers({bestSellers}: Overview): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return bestSellers.length > 0 ? (
    <Card label={t('overview.bestSellers')}>
      {bestSellers.map(({id, title, image, archived, units, revenueVnd}) => (
        <Touchable
          key={id}
          disabled={archived}
          onPress={() => navigation.navigate('ProductForm', {id})}>
          <Stack row>
            <Picture uri={image && smallPicture(image)} size={46} />
            <Stack fill gap={2}>
              <Text variant="strong" numberOfLines={1}>
                {title}
              </Text>
              <Stack row wrap gap={4} justify="space-between">
                <Text variant="caption" tone="muted">
                  {t('overview.sold', {units: groupDigits(units)})}
                </Text>
                <Text variant="chip" weight={800} tone="primary">
                  {formatVnd(revenueVnd)}
                </Text>
              </Stack>
            </Stack>
          </Stack>
        </Touchable>
      ))}
    </Card>
  ) : null;
}
