import type {Place, PlaceInput} from '../../../models/places';
import {invalidField} from '../../../models/refusals';
import {provinces} from '../../records/places';

/** Adds the names to a place's codes. `prefix` is where the place sits in the request. */
export function resolvePlace(input: PlaceInput, prefix = ''): Place {
  const province = provinces.get(input.provinceCode);
  if (!province) {
    throw invalidField(`${prefix}provinceCode`, 'unknown');
  }
  const ward = province.wards.get(input.wardCode);
  if (!ward) {
    throw invalidField(`${prefix}wardCode`, 'wardOutsideProvince');
  }
  return {...input, province: province.name.text, ward: ward.name.text};
}
