import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {groupDigits} from '../../../../../models/money';
import {LOW_STOCK_BELOW, type StockItem} from '../../../../../models/stock';
import {Button, Card, Stack, Text} from '../../../../components';
import {VariantHeading} from './VariantHeading';

export function StockCard({
  item,
  onRestock,
}: {
  item: StockItem;
  onRestock: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, title, label, stock, unshipped} = item;
  const whileInStock = stock < LOW_STOCK_BELOW ? 'gold' : 'success';
  return (
    <Card>
      <VariantHeading item={item} onPress={() => navigation.navigate('StockHistory', {id})} />
      <Stack row>
        <Stack fill gap={0}>
          <Text variant="heading" tone={stock === 0 ? 'danger' : whileInStock}>
            {stock === 0
              ? t('sellerProducts.soldOut')
              : t('stock.left', {stock: groupDigits(stock)})}
          </Text>
          {unshipped > 0 && (
            <Text variant="caption" tone="muted">
              {t('stock.waiting', {units: groupDigits(unshipped)})}
            </Text>
          )}
        </Stack>
        <Button
          small
          variant="outline"
          icon="plus"
          label={t('stock.restock')}
          aria-label={t('stock.restockOf', {name: `${title} ${label}`.trim()})}
          onPress={onRestock}
        />
      </Stack>
    </Card>
  );
}
