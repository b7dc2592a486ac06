import type {Page} from '../../../models/paging';
import type {Area, AreaQuery} from '../../../models/places';
import {found} from '../../../models/refusals';
import {fold} from '../../language/fold';
import {pageOfAll} from '../../platform/cursors';
import {provinces, type Region} from '../../records/places';

function spellOut(typed: string): string {
  return fold(typed)
    .replace(/\b((tp ?)?hcm|sai ?gon)\b/, 'ho chi minh')
    .replace(/\btp\b/, 'thanh pho')
    .replace(/\bq ?(?=\d)/, 'quan ')
    .replace(/\bp ?(?=\d)/, 'phuong ');
}

function matching(regions: Region[], part: string): Area[] {
  const holds = ({folded}: {folded: string}): boolean => ` ${folded} `.includes(part);
  const present = regions.filter(region => holds(region.name));
  const former = regions.filter(region => !holds(region.name) && region.formerNames.some(holds));
  return [
    ...present.map(({code, name}) => ({code, name: name.text})),
    ...former.map(({code, name, formerNames}) => ({
      code,
      name: name.text,
      formerly: formerNames.find(holds)?.text,
    })),
  ];
}

function findAmong(regions: Map<string, Region>, query: AreaQuery): Page<Area> {
  const words = spellOut(query.q);
  // The last word may be unfinished, but a number is whole: "Quận 1" is not "Quận 12".
  const part = /\d$/.test(words) ? ` ${words} ` : ` ${words}`;
  return pageOfAll(matching([...regions.values()], part), query);
}

export function findProvinces(query: AreaQuery): Page<Area> {
  return findAmong(provinces, query);
}

export function findWards(provinceCode: string, query: AreaQuery): Page<Area> {
  return findAmong(found(provinces.get(provinceCode)).wards, query);
}
