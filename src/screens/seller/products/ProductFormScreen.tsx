import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../../components';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {useReadMyProductMutation} from '../../../services/sellerProductsApi';
import {FormSkeleton} from '../../forms/FormSkeleton';
import {ProductForm} from './components/ProductForm';

export function ProductFormScreen({route}: ScreenProps<'ProductForm'>): ReactElement {
  const {t} = useTranslation();
  const id = route.params?.id;
  return (
    <AppScreen title={t(id ? 'productForm.edit' : 'productForm.new')}>
      {id ? <SavedProductForm key={id} id={id} /> : <ProductForm />}
    </AppScreen>
  );
}

function SavedProductForm({id}: {id: string}): ReactElement {
  const [read, {data, error, isLoading}] = useReadMyProductMutation();
  useEffect(() => {
    void read({id});
  }, [id, read]);
  return (
    <QueryView
      query={{currentData: data, error, isFetching: isLoading, refetch: () => read({id})}}
      skeleton={<FormSkeleton />}>
      {product => <ProductForm product={product} />}
    </QueryView>
  );
}
