import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {returnReasons} from '../../../../models/returns';
import {Chip, FieldFrame, Stack} from '../../../components';
import {FieldAnchor} from '../../forms/FieldAnchor';
import type {Values} from './values';

export function ReasonField(): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController<Values, 'reasonCode'>({name: 'reasonCode'});
  const label = t('returns.reason');
  return (
    <FieldAnchor ref={field.ref}>
      <FieldFrame label={label} error={fieldState.error?.message}>
        <Stack row wrap gap={0} role="radiogroup" aria-label={label} style={styles.chips}>
          {returnReasons.map(code => (
            <Chip
              key={code}
              role="radio"
              label={t(`returns.reasons.${code}`)}
              selected={code === field.value}
              onPress={() => field.onChange(code)}
            />
          ))}
        </Stack>
      </FieldFrame>
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({chips: {columnGap: 8}});
