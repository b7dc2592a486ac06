import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {User} from '../../../../models/accounts';
import {formatPhone} from '../../../../models/fields';
import type {Place, PlaceInput} from '../../../../models/places';
import {FormField} from '../../../components';
import {AreaField} from './AreaField';
import {Provinces, Wards} from './AreaLists';

/** What the fields start with: a saved place, or else the account's own name and phone. */
export function placeValues(place: Place | undefined, user: User | null): PlaceInput {
  return {
    recipient: place?.recipient ?? user?.displayName ?? '',
    phone: formatPhone(place?.phone ?? user?.phone ?? ''),
    provinceCode: place?.provinceCode ?? '',
    wardCode: place?.wardCode ?? '',
    line: place?.line ?? '',
    district: place?.district ?? '',
  };
}

interface Props {
  /** The start of the fields' paths, where the place is only a part of the form. */
  prefix?: `${string}.`;
  saved?: Place;
  recipientLabel: string;
}

export function PlaceFields({prefix, saved, recipientLabel}: Props): ReactElement {
  const {t} = useTranslation();
  const {control, setValue} = useFormContext<Record<string, string>>();
  const path = (field: keyof PlaceInput): string => `${prefix ?? ''}${field}`;
  const province = useWatch({control, name: path('provinceCode')});
  return (
    <>
      <FormField
        control={control}
        name={path('recipient')}
        label={recipientLabel}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name={path('phone')}
        label={t('addresses.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <AreaField
        name={path('provinceCode')}
        label={t('addresses.province')}
        searchHint={t('addresses.searchProvince')}
        initial={saved?.province}
        onChanged={() => setValue(path('wardCode'), '', {shouldDirty: true})}>
        {search => <Provinces {...search} />}
      </AreaField>
      <AreaField
        name={path('wardCode')}
        label={t('addresses.ward')}
        searchHint={t('addresses.searchWard')}
        initial={saved?.ward}
        blockedBy={province ? undefined : t('addresses.provinceFirst')}>
        {search => <Wards province={province} {...search} />}
      </AreaField>
      <FormField
        control={control}
        name={path('line')}
        label={t('addresses.line')}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name={path('district')}
        label={t('addresses.district')}
        hint={t('addresses.districtHint')}
        autoCapitalize="words"
      />
    </>
  );
}
