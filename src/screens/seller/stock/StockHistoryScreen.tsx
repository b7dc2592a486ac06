import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {groupDigits} from '../../../../models/money';
import type {StockMove} from '../../../../models/stock';
import {formatMoment} from '../../../../models/time';
import {
  BottomBar,
  Button,
  Card,
  EmptyState,
  type IconName,
  ListTop,
  PagedList,
  Row,
  SectionHeading,
  Stack,
  StatCard,
  Text,
} from '../../../components';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {useStockMovesInfiniteQuery, useVariantStockQuery} from '../../../services/stockApi';
import {StockSheet} from './components/StockSheet';
import {VariantHeading} from './components/VariantHeading';

const icons: Record<StockMove['reason'], IconName> = {
  listed: 'tag-plus-outline',
  adjusted: 'pencil-outline',
  restocked: 'package-variant-plus',
  imported: 'file-import-outline',
  reserved: 'cart-outline',
  released: 'cart-remove',
  returned: 'backup-restore',
};

function MoveCard({move}: {move: StockMove}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {change, reason, orderId} = move;
  const tone = change > 0 ? 'success' : 'primary';
  return (
    <Card onPress={orderId ? () => navigation.navigate('SellerOrder', {id: orderId}) : undefined}>
      <Row
        icon={icons[reason]}
        tone={tone}
        title={t(`stock.reasons.${reason}`, {code: move.orderCode})}
        subtitle={formatMoment(move.at)}
        trailing={
          <Stack gap={0} align="flex-end">
            <Text variant="price" tone={tone}>
              {change > 0 ? '+' : '−'}
              {groupDigits(Math.abs(change))}
            </Text>
            <Text variant="caption" tone="muted">
              {t('stock.left', {stock: groupDigits(move.stockAfter)})}
            </Text>
          </Stack>
        }
      />
    </Card>
  );
}

export function StockHistoryScreen({route, navigation}: ScreenProps<'StockHistory'>): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'stock'});
  const [restocking, setRestocking] = useState(false);
  const item = useVariantStockQuery(route.params).currentData;
  const moves = useStockMovesInfiniteQuery(route.params);

  return (
    <AppScreen
      title={t('history')}
      savedAt={moves.fulfilledTimeStamp}
      footer={
        item && (
          <BottomBar>
            <Button fill label={t('change')} onPress={() => setRestocking(true)} />
          </BottomBar>
        )
      }>
      <PagedList
        query={moves}
        header={
          item && (
            <ListTop>
              <Card>
                <VariantHeading
                  item={item}
                  onPress={() => navigation.navigate('ProductForm', {id: item.productId})}
                />
              </Card>
              <Stack row>
                <StatCard
                  icon="warehouse"
                  tone="success"
                  label={t('available')}
                  value={groupDigits(item.stock)}
                />
                <StatCard
                  icon="truck-outline"
                  tone="gold"
                  label={t('unshipped')}
                  value={groupDigits(item.unshipped)}
                />
              </Stack>
              <SectionHeading title={t('moves')} />
            </ListTop>
          )
        }
        empty={<EmptyState icon="history" title={t('noMoves')} />}
        renderItem={move => <MoveCard move={move} />}
      />
      {item && restocking && <StockSheet item={item} onClose={() => setRestocking(false)} />}
    </AppScreen>
  );
}
