import {headsOf} from './titleHeads';
import {hasAccents, isSyllable, saysAt, type Word, wordsOf} from './words';

const MOST = 6;
const MOST_WORDS_ADDED = 3;
/** A word that follows this often is the rest of a compound, as `thoại` is of `điện`. */
const NEARLY_ALWAYS = 0.6;
const MANY_TITLES = 12;

function begins(word: Word | undefined, typed: Word): boolean {
  return hasAccents(typed)
    ? !!word?.letters.startsWith(typed.letters) && (!typed.tone || word.tone === typed.tone)
    : !!word?.plain.startsWith(typed.plain);
}

/** One or two letters say too little to be looked for in the middle of a title. */
export function isBarelyBegun([first, second]: Word[]): boolean {
  return !second && (first?.plain.length ?? 0) <= 2;
}

/** Where the title names the thing, past any promotion or lead-in, in words from its start. */
function placesOfName(title: string): number[] {
  const words = wordsOf(title);
  const places = headsOf(title, words).map(head => words.length - head.length);
  return places.filter(place => place >= (places.at(-1) ?? 0));
}

/** The title's words from where it says what was typed, up to a number or a punctuation mark. */
function continuationIn(title: string, typed: Word[], places?: number[]): string[][] {
  const last = typed.at(-1) as Word;
  let passed = 0;
  for (const words of title.split(/[^\p{L}\p{M}\p{N} ]/u).map(wordsOf)) {
    const start = words.findIndex(
      (_, at) =>
        (places?.includes(passed + at) ?? true) &&
        begins(words[at + typed.length - 1], last) &&
        saysAt(typed, 0, words.slice(at, at + typed.length - 1)),
    );
    passed += words.length;
    if (start >= 0) {
      const run = words.slice(start, start + typed.length + MOST_WORDS_ADDED + 1);
      const end = run.findIndex(
        ({plain}, at) =>
          at >= typed.length && (/\d/.test(plain) || (plain.length < 3 && !isSyllable(plain))),
      );
      const kept = end < 0 ? run : run.slice(0, end);
      return [kept.map(({text, glued}) => (glued ? text : ` ${text}`))];
    }
  }
  return [];
}

/** The runs that share their first `length` words, the largest group first. */
function groupsOf(runs: string[][], length: number): string[][][] {
  const groups = new Map<string, string[][]>();
  for (const run of runs.filter(words => words.length >= length)) {
    const phrase = run.slice(0, length).join('');
    groups.set(phrase, [...(groups.get(phrase) ?? []), run]);
  }
  return [...groups.values()].sort((a, b) => b.length - a.length);
}

/** The commonest ways in which these titles go on from what was typed, ending where they part. */
export function completionsIn(titles: string[], typed: Word[]): string[] {
  if (typed.length === 0) {
    return [];
  }
  const names = isBarelyBegun(typed)
    ? titles.flatMap(title => continuationIn(title, typed, placesOfName(title)))
    : [];
  const runs = names.length > 0 ? names : titles.flatMap(title => continuationIn(title, typed));
  const fewest = runs.length < MANY_TITLES ? 1 : 2;
  const phrases: {text: string; count: number}[] = [];

  for (let added = 0; added <= MOST_WORDS_ADDED; added++) {
    const length = typed.length + added;
    for (const group of groupsOf(runs, length).filter(same => same.length >= fewest)) {
      const goingOn = groupsOf(group, length + 1)[0]?.length ?? 0;
      // Too few titles to tell where a name ends: most Vietnamese words have two syllables.
      const mayEnd = goingOn <= group.length * NEARLY_ALWAYS || (fewest === 1 && length % 2 === 0);
      const words = group[0]?.slice(0, length) ?? [];
      if (mayEnd && words.some((word, at) => word.trim() !== typed[at]?.text)) {
        phrases.push({text: words.join('').trim(), count: group.length});
      }
    }
  }
  return phrases
    .sort((a, b) => b.count - a.count)
    .slice(0, MOST)
    .map(({text}) => text);
}
