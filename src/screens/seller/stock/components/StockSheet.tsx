import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {groupDigits} from '../../../../../models/money';
import {
  type Restock,
  restockVariantRoute,
  stockDirections,
  type StockItem,
} from '../../../../../models/stock';
import {
  Button,
  Card,
  ErrorNotice,
  FormNumberField,
  KeyValue,
  Segments,
  Sheet,
} from '../../../../components';
import {useToast} from '../../../../context/ToastContext';
import {useApiForm} from '../../../../hooks/useApiForm';
import {useRestockVariantMutation} from '../../../../services/stockApi';
import {VariantHeading} from './VariantHeading';

type Values = Omit<Restock, 'qty'> & {qty: number | null};

const schema = z.preprocess((values: Values) => values, restockVariantRoute.body);

/** Sends a difference, so that a sale made while it is open stays sold. */
export function StockSheet({item, onClose}: {item: StockItem; onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const [restock] = useRestockVariantMutation();
  const form = useApiForm({
    schema,
    defaultValues: {direction: 'in', qty: null},
    save: change => restock({id: item.id, ...change}).unwrap(),
    onSaved({stock}) {
      onClose();
      toast.success(t('stock.saved', {stock: groupDigits(stock)}));
    },
  });
  const {direction, qty} = useWatch({control: form.control});
  const after = Math.max(0, item.stock + (direction === 'in' ? 1 : -1) * (qty || 0));

  return (
    <Sheet
      visible
      title={t('stock.change')}
      onClose={onClose}
      footer={<Button fill label={t('common.save')} onPress={form.submit} />}>
      <VariantHeading item={item} />
      <Segments
        label={t('stock.change')}
        options={stockDirections.map(value => ({value, label: t(`stock.directions.${value}`)}))}
        value={direction}
        onChange={chosen => form.setValue('direction', chosen)}
      />
      <FormNumberField
        control={form.control}
        name="qty"
        label={t('common.quantity')}
        onSubmitEditing={form.submit}
      />
      <Card>
        <KeyValue label={t('stock.now')} value={groupDigits(item.stock)} />
        <KeyValue strong tone="primary" label={t('stock.after')} value={groupDigits(after)} />
      </Card>
      <ErrorNotice {...form.failure} />
    </Sheet>
  );
}
