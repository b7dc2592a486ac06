import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Product} from '../../../../models/products';
import {Card, Divider, Row} from '../../../components';
import {LongText} from './LongText';

export function ProductFacts({product}: {product: Product}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <Row
          icon="factory"
          title={product.storeName}
          subtitle={`${t('catalogue.factory.verified')} · ${product.province}`}
          onPress={() => navigation.navigate('Factory', {id: product.storeId})}
        />
        <Divider />
        <Row
          icon="backup-restore"
          tone="success"
          title={t('catalogue.product.returns', {days: product.returnDays})}
          subtitle={t('catalogue.product.returnsFrom')}
        />
      </Card>
      {product.description ? (
        <Card label={t('catalogue.product.description')}>
          <LongText text={product.description} />
        </Card>
      ) : null}
    </>
  );
}
