import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {type PriceList, savePriceListRoute, type ShippingSetup} from '../../../models/priceList';
import {formatMoment} from '../../../models/time';
import {
  BottomBar,
  Button,
  Card,
  ErrorNotice,
  FormField,
  FormNumberField,
  Notice,
  ScrollBody,
  Stack,
} from '../../../src/components';
import {Column} from '../../frame/parts';
import {useDraft} from '../../frame/useDraft';
import {Provinces} from './Provinces';
import {DaysTable, FeeTable} from './priceTables';
import {useSavePriceListMutation} from './shippingApi';

const blank = {
  carrierName: '',
  counterNote: '',
  steps: [{upToGrams: 500}],
  further: null,
  provinces: {},
};

export function PriceListForm({setup}: {setup: ShippingSetup}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'shipping.prices'});
  const [save] = useSavePriceListMutation();
  const defaultValues = {list: setup.saved?.list ?? blank, version: setup.saved?.version ?? 0};
  const form = useDraft({
    schema: savePriceListRoute.body,
    defaultValues,
    save: values => save(values).unwrap(),
    savedText: t('saved'),
  });
  const {control} = form;
  const list = form.watch('list');
  const change = (part: Partial<PriceList>): void =>
    form.replace({...form.getValues(), list: {...form.getValues('list'), ...part}});

  function discard(): void {
    form.close();
    form.reset(defaultValues);
  }

  return (
    <>
      <ScrollBody>
        <Standing {...setup} />
        <Card label={t('carrier')} style={styles.card}>
          <Stack row wrap align="flex-start">
            <Column>
              <FormField control={control} name="list.carrierName" label={t('carrierName')} />
              <FormNumberField
                control={control}
                name="list.mostCodVnd"
                label={t('mostCod')}
                suffix="₫"
              />
            </Column>
            <Column>
              <FormField
                multiline
                control={control}
                name="list.counterNote"
                label={t('counterNote')}
                hint={t('counterNoteHint')}
              />
            </Column>
          </Stack>
        </Card>
        <Card label={t('fees')} style={styles.card}>
          <FeeTable control={control} list={list} onChange={change} />
        </Card>
        <Card label={t('days')} style={styles.card}>
          <DaysTable control={control} />
        </Card>
        <Card label={t('provinces')} style={styles.card}>
          <Provinces list={list} onChange={change} />
        </Card>
      </ScrollBody>
      <BottomBar>
        <Stack fill>
          <ErrorNotice {...form.failure} />
          <Stack row>
            <Button
              fill
              variant="outline"
              label={t('discard')}
              disabled={!form.unsaved}
              onPress={discard}
            />
            <Button fill label={t('save')} onPress={form.submit} />
          </Stack>
        </Stack>
      </BottomBar>
    </>
  );
}

function Standing({carrierConnected, saved}: ShippingSetup): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'shipping.prices'});
  if (carrierConnected) {
    return <Notice icon="link-variant" title={t('connected')} text={t('connectedHint')} />;
  }
  return saved ? (
    <Notice
      icon="check-circle-outline"
      tone="success"
      text={t('inUse', {at: formatMoment(saved.savedAt)})}
    />
  ) : (
    <Notice icon="alert-outline" tone="danger" title={t('missing')} text={t('missingHint')} />
  );
}

const styles = StyleSheet.create({card: {padding: 18}});
