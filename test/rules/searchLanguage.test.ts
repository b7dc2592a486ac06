import fc from 'fast-check';
import {expect, test} from 'vitest';
import {wordingsOf} from '../../server/language/dialects';
import {conditionsFor, winnerOf} from '../../server/language/evidence';
import {namesOtherThing} from '../../server/language/otherThings';
import {isWellFormed} from '../../server/language/syllables';
import {fromTelex} from '../../server/language/telex';
import {readTitle} from '../../server/language/titleTerms';
import {wordOf, wordsOf} from '../../server/language/words';

test.each(
  Object.entries({
    ddieenj: 'điện',
    dienejd: 'điện',
    thoaij: 'thoại',
    nuwowcs: 'nước',
    nuocws: 'nước',
    suwax: 'sữa',
    giayf: 'giày',
    quatj: 'quạt',
    hoaf: 'hòa',
    khawn: 'khăn',
    tuis: 'túi',
    gif: 'gì',
    samsung: 'samsung',
    wifi: 'wifi',
    nars: 'nars',
    xanh: 'xanh',
  }),
)('Telex makes %s into %s', (keys, syllable) => {
  expect(fromTelex(wordOf(keys)).text).toBe(syllable);
});

test.each([
  ['non la', ['non la', 'mũ la']],
  ['kẹo mè', ['kẹo mè', 'kẹo vừng']],
  ['me va be', ['me va be']],
  ['bật đèn', ['bật đèn']],
  ['màn hình', ['màn hình']],
  ['bát và thìa', ['bát và thìa', 'chén và thìa', 'bát và muỗng', 'chén và muỗng']],
])('%s is searched for as %j', (typed, wordings) => {
  expect(wordingsOf(wordsOf(typed)).map(words => words.map(word => word.text).join(' '))).toEqual(
    wordings,
  );
});

test.each([
  ['Quạt tản nhiệt điện thoại', 1, true],
  ['quat tan nhiet', 1, true],
  ['Quạt đứng năm cánh', 1, false],
  ['Kính lọc UV', 1, true],
  ['Kính mát gọng tròn', 1, false],
  ['Cốc nhựa thả bồn cầu', 1, true],
  ['Bàn học có ngăn để bàn phím', 1, false],
  ['Kem tẩy lông', 1, true],
  ['Kem tay hoa hồng', 1, false],
  ['Máy tính bảng', 2, true],
  ['Máy tính bảng', 1, false],
  ['Áo mèo mùa đông', 1, true],
  ['Áo cho bé hình mèo', 1, false],
])('%s is other than its first %i words name: %s', (title, length, isOther) => {
  expect(namesOtherThing(wordsOf(title), length)).toBe(isOther);
});

test("a title's terms are the same in every Unicode form, and safe inside a tsquery", () => {
  fc.assert(
    fc.property(fc.string({unit: fc.oneof(fc.string({unit: 'grapheme'}), fc.string())}), title => {
      const {terms} = readTitle(title.normalize('NFC'));
      expect(readTitle(title.normalize('NFD')).terms).toEqual(terms);
      expect(terms.filter(term => !/^[^\s'\\\p{Cs}]+$/u.test(term))).toEqual([]);
    }),
    {seed: 1, numRuns: 500},
  );
});

test('a syllable is well formed if Vietnamese can spell it', () => {
  const good = wordsOf('khoác quần giếng gì giữa nghiêng thuở khuỷu rượu quốc xoong hoà yếm nuoc');
  expect(good.filter(word => !isWellFormed(word))).toEqual([]);
  expect(wordsOf('koác quầnn đap mảt ngê nưoc lưbg nars').filter(isWellFormed)).toEqual([]);
});

test.each([
  {size: 'small', sample: 0, uses: 100, titles: 1, isCorrected: true},
  {size: 'large', sample: 100, uses: 100, titles: 3, isCorrected: false},
  {size: 'large', sample: 100, uses: 0, titles: 3, isCorrected: true},
  {size: 'large', sample: 100, uses: 100, titles: 90, isCorrected: true},
])(
  'in a $size catalogue, $titles titles against a word that $uses use: corrected is $isCorrected',
  ({sample, uses, titles, isCorrected}) => {
    const typed = wordsOf('nồi cháo');
    const words = typed.with(1, wordOf('chán'));
    const trial = {typed, isFound: false, isLoose: false, guesses: [{words, likelihood: 0.4}]};
    const conditions = conditionsFor(trial);
    const count = (condition: string): number => {
      if (!conditions.includes(condition)) {
        return 0;
      }
      if (condition.includes('chan')) {
        return titles;
      }
      return condition.includes('chao') ? uses : sample;
    };
    expect(winnerOf(trial, count)).toBe(isCorrected ? words : undefined);
  },
);
