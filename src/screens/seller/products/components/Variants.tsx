import type {ReactElement} from 'react';
import {useFieldArray, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MOST_VARIANTS} from '../../../../../models/sellerProducts';
import {Button, FormField, IconButton, Stack, Text} from '../../../../components';
import {makeStyles} from '../../../../context/ThemeContext';
import {useToast} from '../../../../context/ToastContext';
import type {ProductValues} from '../listing';
import {VariantFields} from './VariantFields';

/** One plain block of price and stock, which becomes named options once there is a second. */
export function Variants(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const {control, getValues} = useFormContext<ProductValues>();
  const {fields, append, insert, remove} = useFieldArray({control, name: 'variants'});
  const named = fields.length > 1;

  function add(): void {
    const {
      price = null,
      memberPrice = null,
      weightGrams = null,
    } = getValues('variants').at(-1) ?? {};
    append(
      {label: '', price, memberPrice, weightGrams, stock: null},
      {focusName: `variants.${named ? fields.length : 0}.label`},
    );
  }

  function drop(index: number): void {
    const dropped = {...getValues(`variants.${index}`)};
    remove(index);
    toast.info(t('productForm.optionRemoved'), {
      label: t('common.undo'),
      onPress: () => insert(index, dropped, {shouldFocus: false}),
    });
  }

  return (
    <>
      {fields.map(({id}, index) => {
        const option = t('productForm.option', {number: index + 1});
        return named ? (
          <Stack key={id} style={styles.option}>
            <Stack row justify="space-between" style={styles.head}>
              <Text variant="strong">{option}</Text>
              <IconButton
                icon="trash-can-outline"
                tone="danger"
                label={t('productForm.removeOption', {number: index + 1})}
                onPress={() => drop(index)}
              />
            </Stack>
            <FormField
              control={control}
              name={`variants.${index}.label`}
              label={t('productForm.optionName')}
              aria-label={`${t('productForm.optionName')} ${index + 1}`}
              placeholder={t('productForm.optionExample')}
            />
            <VariantFields index={index} option={option} />
          </Stack>
        ) : (
          <VariantFields key={id} index={index} />
        );
      })}
      {fields.length < MOST_VARIANTS && (
        <Button
          small
          variant="outline"
          icon="plus"
          label={t(named ? 'productForm.addOption' : 'productForm.addOptions')}
          onPress={add}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  option: {padding: 12, borderRadius: 20, borderWidth: 1, borderColor: colors.border},
  head: {marginVertical: -8, marginRight: -8},
}));
