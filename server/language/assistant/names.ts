import {wordingsOf} from '../dialects';
import {fold} from '../fold';
import {headsOf} from '../titleHeads';
import {hasAccents, type Word, wordsOf} from '../words';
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
const CLAUSE_END = /[,;?!\n]|\.(?!\d)| (?:và|va|hay|hoặc|hoac|với|voi|vs|and|or) /iu;

export function clausesOf(text: string): string[] {
  return text.split(CLAUSE_END);
}

export function spell(words: Word[]): string {
  return words.map(({text, glued}, at) => (glued || at === 0 ? text : ` ${text}`)).join('');
}

export function isWhole({words, asked}: Name): boolean {
  return asked.every(word => words.includes(word));
}

function namesInClause(clause: string): Name[] {
  const words = wordsOf(clause);
  const roles = rolesOf(words);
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
    ];
    return starts.flatMap(start => {
      const kept = words.filter((__, at) => at >= start && roles[at] !== 'small');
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

/** Whether a title is of the thing itself, and not of something that goes with it. */
export function isTitleOf(title: string, name: Word[]): boolean {
  return headsOf(title, wordsOf(title)).some(([head]) =>
    wordingsOf(name).some(([first]) => head && first && isSameWord(head, first)),
  );
}
