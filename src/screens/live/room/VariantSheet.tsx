import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Line} from '../../../../models/cart';
import type {Pin} from '../../../../models/lives';
import {Button, Sheet} from '../../../components';
import {Options} from '../../product/components/Options';
import {useChoice} from '../../product/useChoice';
import {PinCard} from '../components/Pins';

interface Props {
  pin: Pin;
  onAdd: (line: Line) => unknown;
  onClose: () => void;
}

export function VariantSheet({pin, onAdd, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const choice = useChoice(pin.variants);
  const {line, variant} = choice;
  return (
    <Sheet
      visible
      title={t('live.chooseVariant')}
      onClose={onClose}
      footer={
        <Button
          fill
          label={t('catalogue.product.addToCart')}
          disabled={!line}
          onPress={() => line && onAdd(line)}
        />
      }>
      <PinCard pin={{...pin, ...variant}} />
      <Options variants={pin.variants} choice={choice} />
    </Sheet>
  );
}
