import {wordingsOf} from '../dialects';
import {fold} from '../fold';
import {namesOtherThing} from '../otherThings';
import {headsOf, isAccessory} from '../titleHeads';
import {hasAccents, spell, type Word, wordsOf} from '../words';
import {withVietnameseNames} from './glossary';
import {rolesOf} from './smallWords';

/** Words of a question that may name goods. Only the catalogue can tell. */
export interface Name {
  words: Word[];
  /** The whole run of words that it was cut from. */
  asked: Word[];
}

const LONGEST_NAME = 6;
const MOST_NAMES = 12;
/** No name ends in these: "áo sơ mi" cut short would find "áo sơ sinh". */
const FIRST_HALVES = new Set(['sơ', 'so', 'cà', 'xà', 'sô', 'thể', 'chống', 'cao']);
const CLAUSE_END = /[,;?!\n]|\.(?!\d)| (?:và|va|hay|hoặc|hoac|với|voi|vs|and|or) /iu;

export function clausesOf(text: string): string[] {
  return text.split(CLAUSE_END);
}

export function isWhole({words, asked}: Name): boolean {
  return asked.every(word => words.includes(word));
}

function namesInClause(clause: string): Name[] {
  const words = wordsOf(clause);
  const roles = rolesOf(words);
  const belongs = (at: number): boolean =>
    roles[at] === 'naming' || (roles[at] === 'doubtful' && roles[at - 1] !== 'small');
  return words.flatMap((_, first) => {
    if (roles[first] !== 'naming' || roles[first - 1] === 'naming') {
      return [];
    }
    const end = roles.findIndex((role, at) => at > first && role !== 'naming');
    const asked = words.slice(first, end < 0 ? undefined : end).slice(0, LONGEST_NAME);
    const starts = [
      ...(roles[first - 1] === 'doubtful' ? [first - 1] : []),
      first,
      ...(asked.length > 2 ? [first + 1] : []),
    ].filter(start => !words[start]?.glued);
    return starts.flatMap(start => {
      const kept = words.filter((__, at) => at === start || (at > start && belongs(at)));
      return kept
        .slice(0, LONGEST_NAME)
        .map((__, last) => ({words: kept.slice(0, last + 1), asked}))
        .slice(start === first ? 0 : 1);
    });
  });
}

/** The likeliest first. */
export function namesIn(text: string): Name[] {
  const weightOf = (name: Name): number => name.words.length + Number(isWhole(name)) / 2;
  return clausesOf(withVietnameseNames(text))
    .flatMap(namesInClause)
    .filter(({words}) => words.some(word => /^\D/.test(word.plain)))
    .filter(name => isWhole(name) || !FIRST_HALVES.has(name.words.at(-1)?.text ?? ''))
    .slice(0, MOST_NAMES)
    .sort((one, other) => weightOf(other) - weightOf(one));
}

/** Whether these words stand where a question puts the goods: "có bán …", "… giá bao nhiêu". */
export function isAskedFor(name: Word[], question: string): boolean {
  const [before = '', after = ''] = ` ${fold(withVietnameseNames(question))} `.split(
    ` ${fold(spell(name))} `,
  );
  return (
    /\b(co ban|sell)$/.test(before) ||
    (name.length > 1 &&
      (/\b(co|con|gia|have)$/.test(before) || /^(gia|con|bao nhieu|bn)\b/.test(after)))
  );
}

/** Accents count only where both have them. */
function isSameWord(one: Word, other: Word): boolean {
  return (
    one.plain === other.plain &&
    (!hasAccents(one) ||
      !hasAccents(other) ||
      (one.tone === other.tone && one.letters === other.letters))
  );
}

export function isIn(text: string): (word: Word) => boolean {
  const written = wordsOf(text);
  return word => written.some(other => isSameWord(word, other));
}

/** Whether a title starts with this many words of a name, and so is of the thing itself. */
export function isTitleOf(title: string, name: Word[], length = 1): boolean {
  return headsOf(title, wordsOf(title)).some(head =>
    wordingsOf(name).some(wording =>
      wording.slice(0, length).every((word, at) => head[at] && isSameWord(head[at], word)),
    ),
  );
}

/** Of what a search found, the closest kind of match. It drops accessories and half-typed words. */
export function closestTo<Hit extends {title: string}>(name: Word[], hits: Hit[]): Hit[] {
  const phrase = new RegExp(`(^| )${name.map(word => word.plain).join(' ?')}( |$)`);
  const hasAll = (title: string): boolean =>
    wordingsOf(name).some(wording => wording.every(isIn(title)));
  const kinds: ((title: string) => boolean)[] = [
    title => isTitleOf(title, name, 2),
    title =>
      isTitleOf(title, name) &&
      hasAll(title) &&
      !headsOf(title, wordsOf(title)).some(head => namesOtherThing(head, 1)),
    title =>
      !headsOf(title, wordsOf(title)).some(isAccessory) &&
      (phrase.test(fold(title)) || (name.length > 2 && hasAll(title))),
  ];
  return (
    kinds
      .map(isOfKind => hits.filter(({title}) => isOfKind(title)))
      .find(kind => kind.length > 0) ?? []
  );
}

/** `mat ong` as `mật ong`. */
export function spellAsIn(title: string, name: Word[]): string {
  const written = wordsOf(title);
  return spell(
    name.map(word => ({
      ...word,
      text: written.find(other => hasAccents(other) && isSameWord(word, other))?.text ?? word.text,
    })),
  );
}
