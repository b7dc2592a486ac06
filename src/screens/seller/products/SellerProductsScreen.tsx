import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LONGEST_QUERY, type Product} from '../../../../models/products';
import {AddButton, ChipTabs, EmptyState, PagedList, SearchBox} from '../../../components';
import {useDebounced} from '../../../hooks/useDebounced';
import {useRefetchOnReturn} from '../../../hooks/useRefetchOnReturn';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {
  useDeleteProductMutation,
  useMyProductsInfiniteQuery,
} from '../../../services/sellerProductsApi';
import {layout} from '../../../utils/theme';
import {DeleteSheet} from '../../forms/DeleteSheet';
import {useExport} from '../imports/useExport';
import {CannotSellNotice} from '../store/components/CannotSellNotice';
import {useMyStore} from '../store/useMyStore';
import {ProductRow} from './components/ProductRow';
import {Tools} from './components/Tools';

const tabs = ['all', 'active', 'draft'] as const;

export function SellerProductsScreen({navigation}: ScreenProps<'SellerProducts'>): ReactElement {
  const {t} = useTranslation();
  const store = useMyStore().currentData;
  const [typed, setTyped] = useState('');
  const [tab, setTab] = useState<(typeof tabs)[number]>('all');
  const [deleting, setDeleting] = useState<Product>();
  const [deleteProduct] = useDeleteProductMutation();
  const exportCatalogue = useExport();
  const q = useDebounced(typed.trim());
  const products = useMyProductsInfiniteQuery({q, status: tab === 'all' ? undefined : tab});
  const add = {label: t('sellerProducts.add'), onPress: () => navigation.navigate('ProductForm')};
  // An empty or failed list has a button of its own, which the floating one would cover.
  const floats = !!products.currentData?.pages[0]?.items.length;
  useRefetchOnReturn(products);

  function showAll(): void {
    setTyped('');
    setTab('all');
  }

  const empty =
    q || tab !== 'all' ? (
      <EmptyState
        icon="magnify"
        title={t('sellerProducts.noMatch')}
        action={{label: t('sellerProducts.showAll'), onPress: showAll}}
      />
    ) : (
      <EmptyState
        icon="tag-plus-outline"
        title={t('sellerProducts.none')}
        message={t('sellerProducts.noneHint')}
        action={{...add, label: t('sellerProducts.addFirst')}}
      />
    );

  return (
    <AppScreen
      title={t('navigation.tabs.SellerProducts')}
      savedAt={products.fulfilledTimeStamp}
      menu={[
        {icon: 'file-download-outline', label: t('imports.export.title'), onPress: exportCatalogue},
      ]}
      beneathTitle={
        <SearchBox
          placeholder={t('sellerProducts.search')}
          maxLength={LONGEST_QUERY}
          value={typed}
          onChangeText={setTyped}
        />
      }
      footer={floats && <AddButton {...add} />}>
      <PagedList
        underAddButton={floats}
        query={products}
        empty={empty}
        header={
          <>
            <CannotSellNotice
              store={store}
              action={{label: t('store.details'), onPress: () => navigation.navigate('Store')}}
              style={styles.notice}
            />
            <Tools />
            <ChipTabs
              options={tabs.map(value => ({
                value,
                label: t(value === 'all' ? 'common.all' : `sellerProducts.status.${value}`),
              }))}
              value={tab}
              onChange={setTab}
            />
          </>
        }
        renderItem={product => (
          <ProductRow
            product={product}
            suspended={store?.status === 'suspended'}
            onDelete={() => setDeleting(product)}
          />
        )}
      />
      {deleting && (
        <DeleteSheet
          title={t('sellerProducts.deleteTitle')}
          message={t('sellerProducts.deleteMessage', {title: deleting.title})}
          done={t('sellerProducts.deleted')}
          onDelete={() => deleteProduct({id: deleting.id})}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: layout.gutter, marginTop: layout.gap},
});
