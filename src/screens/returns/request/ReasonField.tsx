import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {returnReasons} from '../../../../models/returns';
import {Chip, ChipWrap, FieldFrame} from '../../../components';
import {FieldAnchor} from '../../forms/FieldAnchor';
import type {Values} from './values';

export function ReasonField(): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController<Values, 'reasonCode'>({name: 'reasonCode'});
  const label = t('returns.reason');
  return (
    <FieldAnchor ref={field.ref}>
      <FieldFrame label={label} error={fieldState.error?.message}>
        <ChipWrap role="radiogroup" aria-label={label}>
          {returnReasons.map(code => (
            <Chip
              key={code}
              role="radio"
              label={t(`returns.reasons.${code}`)}
              selected={code === field.value}
              onPress={() => field.onChange(code)}
            />
          ))}
        </ChipWrap>
      </FieldFrame>
    </FieldAnchor>
  );
}
