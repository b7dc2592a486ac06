import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {importChoicesSchema, type ImportDetail} from '../../../../../models/imports';
import {formatVnd, groupDigits, sumOf} from '../../../../../models/money';
import {RETURN_DAYS} from '../../../../../models/sellerProducts';
import {
  Button,
  Card,
  EventCard,
  FormNumberField,
  Notice,
  SectionHeading,
  Stack,
  StatCard,
  Text,
} from '../../../../components';
import {useApiForm} from '../../../../hooks/useApiForm';
import {useApplyImportMutation} from '../../../../services/importsApi';
import {FormBody} from '../../../forms/FormBody';
import {CategoryField} from '../../products/components/CategoryField';
import {ReturnDaysField} from '../../products/components/ReturnDaysField';
import {counted} from '../counted';
import {Problems} from './Problems';

export interface StageProps {
  run: ImportDetail;
  /** The button for when this file leads nowhere. */
  startOver: ReactElement;
}

const defaultValues = {
  category: '',
  weightGrams: null as number | null,
  returnDays: RETURN_DAYS.least,
};

function SampleProduct({title, variants}: ImportDetail['products'][number]): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'imports.preview'});
  const stock = t('stock', {stock: groupDigits(sumOf(variants, variant => variant.stock))});
  return (
    <Stack gap={2}>
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      <Stack row wrap gap={8} justify="space-between">
        <Text variant="caption" tone="muted">
          {variants.length > 1 ? `${t('options', {options: variants.length})} · ${stock}` : stock}
        </Text>
        <Text variant="price" tone="primary">
          {formatVnd(Math.min(...variants.map(({price}) => price)))}
        </Text>
      </Stack>
    </Stack>
  );
}

export function Preview({run, startOver}: StageProps): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'imports'});
  const [apply, {isSuccess: applied}] = useApplyImportMutation();
  const {id, needs, productCount, newCount} = run;
  const form = useApiForm({
    schema: z.preprocess(
      (values: typeof defaultValues) => Object.fromEntries(needs.map(name => [name, values[name]])),
      importChoicesSchema.partial(),
    ),
    defaultValues,
    save: choices => apply({id, ...choices}).unwrap(),
  });
  const label = t('preview.apply', counted(productCount));

  return (
    <FormBody
      form={form}
      buttons={
        productCount > 0 ? (
          <Button fill busy={applied} label={label} onPress={form.submit} />
        ) : (
          startOver
        )
      }>
      <EventCard
        icon="file-table-outline"
        title={t(`formats.${run.format}.title`)}
        subtitle={t('preview.read', counted(run.variantCount))}
      />
      {productCount > 0 && (
        <Stack row>
          <StatCard
            icon="tag-plus-outline"
            tone="success"
            label={t('preview.fresh')}
            value={groupDigits(newCount)}
          />
          <StatCard
            icon="sync"
            label={t('preview.known')}
            value={groupDigits(productCount - newCount)}
          />
        </Stack>
      )}
      {productCount > newCount && <Notice icon="warehouse" text={t('preview.shelf')} />}
      <Problems run={run} />
      {productCount > 0 && (
        <Card label={t('preview.first')}>
          {run.products.map((product, at) => (
            <SampleProduct key={at} {...product} />
          ))}
        </Card>
      )}
      {needs.length > 0 && (
        <Stack gap={0}>
          <SectionHeading title={t('preview.lacking')} />
          <Text variant="caption" tone="muted">
            {t('preview.lackingHint')}
          </Text>
        </Stack>
      )}
      {needs.includes('category') && <CategoryField />}
      {needs.includes('weightGrams') && (
        <FormNumberField
          control={form.control}
          name="weightGrams"
          label={t('preview.weight')}
          hint={t('preview.weightHint')}
          suffix="g"
        />
      )}
      {needs.includes('returnDays') && <ReturnDaysField />}
    </FormBody>
  );
}
