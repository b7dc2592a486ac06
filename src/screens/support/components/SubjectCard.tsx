import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Subject} from '../../../../models/assistant';
import {smallPicture} from '../../../../models/uploads';
import {Card, IconButton, Label, Picture, Stack, Text} from '../../../components';
import {useProductQuery} from '../../../services/catalogueApi';
import {useOrderQuery} from '../../../services/ordersApi';

/** What the next message is about. */
export function SubjectCard({
  subject: {productId, orderId},
  onClear,
}: {
  subject: Subject;
  onClear: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {currentData: product} = useProductQuery(productId ? {id: productId} : skipToken);
  const {currentData: order} = useOrderQuery(orderId ? {id: orderId} : skipToken);
  const picture = product?.images[0] ?? order?.items[0]?.image;
  const kind = t(productId ? 'catalogue.product.title' : 'orders.title');
  return (
    <Card grid style={styles.card}>
      <Picture uri={picture && smallPicture(picture)} size={40} />
      <Stack fill gap={0}>
        <Label>{t('support.about')}</Label>
        <Text variant="strong" numberOfLines={1}>
          {product?.title ?? (order ? t('orders.named', {code: order.code}) : kind)}
        </Text>
      </Stack>
      <IconButton
        icon="close"
        tone="muted"
        size={20}
        label={t('support.clearSubject')}
        onPress={onClear}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6, paddingLeft: 8},
});
