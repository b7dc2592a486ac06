import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type IconName, QueryView, SelectField} from '../../../../components';
import {allCategories, useCategoriesQuery} from '../../../../services/catalogueApi';
import {FieldAnchor} from '../../../forms/FieldAnchor';
import type {ProductValues} from '../listing';

export function CategoryField(): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController<ProductValues, 'category'>({name: 'category'});
  const categories = useCategoriesQuery(allCategories);
  const options = (categories.data?.items ?? []).map(({id, name, icon}) => ({
    value: id,
    label: name,
    icon: icon as IconName,
  }));
  return (
    <FieldAnchor ref={field.ref}>
      <SelectField
        label={t('productForm.category')}
        options={options}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        empty={<QueryView query={categories}>{() => null}</QueryView>}
      />
    </FieldAnchor>
  );
}
