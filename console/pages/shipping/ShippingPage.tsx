import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipTabs, Notice, QueryView, Stack} from '../../../src/components';
import {goTo, useAddress} from '../../frame/address';
import {SheetUploads} from '../../sheets/SheetUploads';
import {CarrierWords, UnknownWords} from './CarrierWords';
import {CodeCorrectionSheet} from './CodeCorrectionSheet';
import {HandEventSheet} from './HandEventSheet';
import {PriceListForm} from './PriceListForm';
import {usePriceListQuery} from './shippingApi';

const tabs = ['prices', 'statuses', 'cash', 'words'] as const;

export function ShippingPage(): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'shipping'});
  const [, named] = useAddress();
  const tab = tabs.find(each => each === named) ?? 'prices';
  const [recording, setRecording] = useState(false);
  const [correcting, setCorrecting] = useState(false);
  const correct = {label: t('correction.action'), onPress: () => setCorrecting(true)};
  const byHand = {label: t('byHand.action'), onPress: () => setRecording(true)};
  return (
    <>
      <ChipTabs
        options={tabs.map(value => ({value, label: t(`tabs.${value}`)}))}
        value={tab}
        onChange={chosen => (chosen === 'prices' ? goTo('shipping') : goTo('shipping', chosen))}
      />
      {tab === 'prices' && <Prices />}
      {tab === 'statuses' && (
        <SheetUploads
          kind="parcel_statuses"
          path={['shipping', tab]}
          top={
            <Stack>
              <Notice icon="truck-fast-outline" text={t('statusesHint')} action={byHand} />
              <Notice icon="barcode" text={t('correction.hint')} action={correct} />
            </Stack>
          }
          renderAbovePreview={sheet => <UnknownWords sheet={sheet} />}
        />
      )}
      {tab === 'cash' && (
        <SheetUploads
          kind="parcel_cash"
          path={['shipping', tab]}
          top={<Notice icon="cash-check" text={t('cashHint')} action={byHand} />}
        />
      )}
      {tab === 'words' && <CarrierWords />}
      {correcting && <CodeCorrectionSheet onClose={() => setCorrecting(false)} />}
      {recording && <HandEventSheet isCash={tab === 'cash'} onClose={() => setRecording(false)} />}
    </>
  );
}

function Prices(): ReactElement {
  return (
    <QueryView query={usePriceListQuery()}>{setup => <PriceListForm setup={setup} />}</QueryView>
  );
}
