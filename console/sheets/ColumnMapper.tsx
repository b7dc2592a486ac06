import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {dateOrders, type SheetDetail} from '../../models/operatorSheets';
import {
  Button,
  Card,
  ErrorNotice,
  Notice,
  ScrollBody,
  SelectField,
  Stack,
} from '../../src/components';
import {refusalOf} from '../../src/utils/refusalOf';
import {Column} from '../frame/parts';
import {useMapSheetMutation} from './sheetsApi';

export function ColumnMapper({
  sheet,
  onDone,
}: {
  sheet: SheetDetail;
  onDone: () => void;
}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'sheets.mapping'});
  const [save, {error, reset}] = useMapSheetMutation();
  const [columns, setColumns] = useState(sheet.mapping.columns);
  const [dateOrder, setDateOrder] = useState(sheet.mapping.dateOrder);
  const wrong = refusalOf(error)?.fields ?? {};
  const options = sheet.columns.map(({key, letter, heading, samples}) => ({
    value: key,
    label: [letter, heading].filter(Boolean).join(' · '),
    detail: samples.join('  |  '),
  }));

  /** A column that another field had moves to this one. */
  function choose(field: string, key: string): void {
    const others = Object.entries(columns).filter(([name, its]) => name !== field && its !== key);
    setColumns(Object.fromEntries(key ? [...others, [field, key]] : others));
    reset();
  }

  async function preview(): Promise<void> {
    if ((await save({id: sheet.id, columns, dateOrder})).data) {
      onDone();
    }
  }

  return (
    <ScrollBody>
      <Notice icon="table-column" title={t('title')} text={t('hint')} />
      <Card>
        <Stack row wrap gap={20} align="flex-start">
          {sheet.fields.map(({name, label}) => (
            <Column key={name}>
              <SelectField
                label={label}
                hint={options.find(({value}) => value === columns[name])?.detail}
                error={wrong[`columns.${name}`]}
                placeholder={t('none')}
                options={[...options, {value: '', label: t('none')}]}
                value={columns[name]}
                onChange={key => choose(name, key)}
              />
            </Column>
          ))}
          <Column>
            <SelectField
              label={t('dateOrder')}
              hint={t('dateOrderHint')}
              options={dateOrders.map(value => ({value, label: t(value)}))}
              value={dateOrder}
              onChange={setDateOrder}
            />
          </Column>
        </Stack>
      </Card>
      <ErrorNotice error={error} />
      <Stack row justify="flex-end">
        {sheet.status !== 'unmapped' && (
          <Button variant="outline" label={t('keep')} onPress={onDone} />
        )}
        <Button icon="eye-outline" label={t('preview')} onPress={preview} />
      </Stack>
    </ScrollBody>
  );
}
