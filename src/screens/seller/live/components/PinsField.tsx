import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {smallPicture} from '../../../../../models/uploads';
import {Card, FieldFrame, IconButton, Picture, Row} from '../../../../components';
import {FieldAnchor} from '../../../forms/FieldAnchor';
import {numbered} from '../../../live/components/Pins';
import type {LiveFieldProps} from './LiveFields';
import {type Picked, PinSheet} from './PinSheet';

export function PinsField({control}: LiveFieldProps): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'goLive.pins'});
  const {field, fieldState} = useController({control, name: 'pinnedProductIds'});
  const [known, setKnown] = useState<Picked[]>([]);
  const [open, setOpen] = useState(false);
  const pinned = known.filter(({productId}) => field.value.includes(productId));

  function save(picked: Picked[]): void {
    setKnown(picked);
    field.onChange(picked.map(({productId}) => productId));
    setOpen(false);
  }

  return (
    <FieldAnchor ref={field.ref}>
      <FieldFrame label={t('label')} error={fieldState.error?.message}>
        <Card>
          {pinned.map((pin, at) => (
            <Row
              key={pin.productId}
              leading={<Picture uri={pin.image && smallPicture(pin.image)} size={40} />}
              title={numbered({...pin, number: at + 1})}
              trailing={
                <IconButton
                  icon="pin-off-outline"
                  size={20}
                  tone="muted"
                  label={t('unpin', {title: pin.title})}
                  onPress={() => save(pinned.filter(other => other !== pin))}
                />
              }
            />
          ))}
          <Row
            icon="pin-outline"
            title={t('choose')}
            subtitle={t('hint')}
            onPress={() => setOpen(true)}
          />
        </Card>
      </FieldFrame>
      {open && <PinSheet pinned={pinned} onSave={save} onClose={() => setOpen(false)} />}
    </FieldAnchor>
  );
}
