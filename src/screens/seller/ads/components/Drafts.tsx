import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {CampaignInput} from '../../../../../models/ads';
import {Button, Card, Notice, RadioRow} from '../../../../components';
import {useDraftCopyMutation} from '../../../../services/adsApi';

/** Wordings for the chosen product. Picking one puts it in the field, to be edited at will. */
export function Drafts(): ReactElement {
  const {t} = useTranslation();
  const {watch, setValue, trigger} = useFormContext<CampaignInput>();
  const [productId, copy] = watch(['productId', 'copy']);
  const [draft, {data, error, originalArgs}] = useDraftCopyMutation();

  async function ask(): Promise<void> {
    if (await trigger('productId', {shouldFocus: true})) {
      await draft({productId});
    }
  }

  return data && originalArgs?.productId === productId ? (
    <Card label={t('ads.drafts')} role="radiogroup" aria-label={t('ads.drafts')}>
      {data.drafts.map(text => (
        <RadioRow
          key={text}
          title={text}
          checked={text === copy}
          onPress={() => setValue('copy', text, {shouldDirty: true, shouldValidate: true})}
        />
      ))}
    </Card>
  ) : (
    <>
      <Button small variant="outline" icon="creation" label={t('ads.askDrafts')} onPress={ask} />
      {error ? <Notice icon="robot-off-outline" tone="danger" text={t('ads.noDrafts')} /> : null}
    </>
  );
}
