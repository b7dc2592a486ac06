import {withoutKind} from '../../../models/places';
import {saysAt, spell, type Word, wordsOf} from '../../language/words';
import {once} from '../../platform/once';
import {type ProvinceRegion, provinces, type Region} from '../../records/places';

/** A province, and a ward that stands for the part of it that was named. */
interface Destination {
  province: ProvinceRegion;
  ward: Region;
}

type PlaceName = Destination & {words: Word[]; isDistrict: boolean};

const NICKNAMES: Record<string, string[]> = {
  '01': ['hn', 'hanoi'],
  '48': ['danang'],
  '79': ['hcm', 'tphcm', 'sg', 'sài gòn', 'saigon'],
};
const FORMER_KIND = /^(Tỉnh|Thành phố|Thị xã|Huyện|Quận(?! \d)) /i;
const KIND_BEFORE = '(?:(?:tp|tỉnh|thành phố|thị xã|huyện|quận)[. ]*)?';
/** Many districts are spelled like everyday words, so they count only after one of these. */
const LEADS_TO_PLACE = new Set(
  'o tai ve ra vao di den toi len xuong ship giao tp pho xa huyen quan vuc to in'.split(' '),
);

const placesByFirstWord = once(indexPlaces);

/** Provinces come before the former provinces, and those before the former districts. */
function indexPlaces(): Map<string, PlaceName[]> {
  const wards = [...provinces.values()].flatMap(province =>
    Array.from(province.wards.values(), ward => ({province, ward})),
  );
  const formerPart =
    (at: number) =>
    ({ward}: Destination): string[] =>
      ward.formerNames.map(({text}) => text.split(', ').at(at)?.replace(FORMER_KIND, '') ?? '');
  const present = ({province}: Destination): string[] => [
    withoutKind(province.name.text),
    ...(NICKNAMES[province.code] ?? []),
  ];

  const index = new Map<string, PlaceName[]>();
  const seen = new Set(['']);
  const districts = formerPart(-2);
  for (const namesOf of [present, formerPart(-1), districts]) {
    const isDistrict = namesOf === districts;
    for (const destination of wards) {
      for (const name of namesOf(destination).filter(text => !seen.has(text))) {
        const words = wordsOf(name);
        const first = words[0]?.plain ?? '';
        seen.add(name);
        index.set(first, [...(index.get(first) ?? []), {...destination, words, isDistrict}]);
      }
    }
  }
  return index;
}

/** The last place that a message names, since addresses end in the province, and the rest of it. */
export function readDestination(text: string): {destination?: Destination; rest: string} {
  const index = placesByFirstWord();
  const words = wordsOf(text);
  let destination: Destination | undefined;
  let rest = text;
  for (let at = 0; at < words.length; at++) {
    const isExpected = at === 0 || LEADS_TO_PLACE.has(words[at - 1]?.plain ?? '');
    const place = index
      .get(words[at]?.plain ?? '')
      ?.find(name => (isExpected || !name.isDistrict) && saysAt(words, at, name.words));
    if (place) {
      const typed = spell(words.slice(at, at + place.words.length));
      destination = place;
      rest = rest.replace(new RegExp(`(?<!\\p{L})${KIND_BEFORE}${typed}(?!\\p{L})`, 'iu'), ',');
      at += place.words.length - 1;
    }
  }
  return {destination, rest};
}
