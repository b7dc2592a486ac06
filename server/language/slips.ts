import {accentingsOf} from './syllables';
import {hasAccents, isSyllable, type Word} from './words';

// How likely each slip is, beside two swapped letters.
const SWAPPED = 1;
const DOUBLED = 1;
const DROPPED = 0.7;
const NEAR_KEY = 0.4;
const EXTRA_NEAR_KEY = 0.15;
const FAR_KEY = 0.02;
const ACCENT_LEFT_OUT = 0.1;
const WRONG_ACCENT = 0.1;

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const SOUND_ALIKE = ['sx', 'iy', 'ln', 'ck', 'dr', 'dz'];
/** How a syllable starts for someone who spells by ear, and how it may be meant. */
// prettier-ignore
const ONSETS_BY_EAR: [RegExp, string][] = [
  [/^tr/, 'ch'], [/^ch/, 'tr'], [/^gi/, 'd'], [/^gi/, 'r'], [/^[drzj]/, 'gi'], [/^f/, 'ph'], [/^w/, 'qu'],
];

/** The keys that touch this one on a phone, whose bottom row starts under the `s`. */
function keysBeside(key: string): string[] {
  const places = KEY_ROWS.flatMap((keys, row) =>
    Array.from(keys, (letter, at) => ({letter, row, across: at + (row * (row + 1)) / 4})),
  );
  const own = places.find(({letter}) => letter === key);
  return places
    .filter(({row, across}) => own && Math.hypot(row - own.row, across - own.across) < 1.5)
    .map(({letter}) => letter)
    .filter(letter => letter !== key);
}

const NEIGHBOURS = new Set(ALPHABET.flatMap(key => keysBeside(key).map(other => key + other)));

function isMistakenFor(key: string, meant: string): boolean {
  return (
    NEIGHBOURS.has(key + meant) || [key + meant, meant + key].some(two => SOUND_ALIKE.includes(two))
  );
}

function likelihoodOfExtra(key: string, around: string[]): number {
  if (around.includes(key)) {
    return DOUBLED;
  }
  return around.some(other => NEIGHBOURS.has(key + other)) ? EXTRA_NEAR_KEY : FAR_KEY;
}

/** Letters that may have been meant, and how likely the slip is that made the typed ones of them. */
export interface Slip {
  plain: string;
  likelihood: number;
  /** The letter that was missed, whose accents went with it. */
  missed?: string;
}

/** The word's letters with two swapped, one dropped, added or replaced, or its start spelled by ear. */
export function slipsOf({plain, text}: Word): Slip[] {
  const slips: Slip[] = ONSETS_BY_EAR.filter(([heard]) => heard.test(text))
    .map(([heard, meant]) => ({plain: plain.replace(heard, meant), likelihood: NEAR_KEY}))
    .filter(slip => isSyllable(slip.plain));
  for (let at = 0; at <= plain.length; at++) {
    const [before, key, after] = [plain.slice(0, at), plain.charAt(at), plain.slice(at + 1)];
    const next = after.charAt(0);
    slips.push(
      {plain: before + next + key + after.slice(1), likelihood: SWAPPED},
      {plain: before + after, likelihood: likelihoodOfExtra(key, [before.slice(-1), next])},
    );
    for (const missed of ALPHABET) {
      const likelihood = isMistakenFor(key, missed) ? NEAR_KEY : FAR_KEY;
      slips.push(
        {plain: before + missed + key + after, likelihood: DROPPED, missed},
        {plain: before + missed + after, likelihood, missed},
      );
    }
  }
  slips.sort((a, b) => a.likelihood - b.likelihood);
  const likeliest = new Map(slips.map(slip => [slip.plain, slip]));
  return [...likeliest.values()].filter(slip => slip.plain !== plain && slip.plain !== '');
}

function accentsOf({tone, letters}: Word): string[] {
  return [...(tone + letters.normalize('NFC')).replace(/[a-z]/g, '')];
}

/** A word that may have been meant. */
export interface Spelling {
  word: Word;
  likelihood: number;
}

/**
 * The accents that `meant` may have, given those of `typed`. It takes a slip of its own to get one
 * wrong, so a word whose letters change keeps them all.
 */
export function accentsFor(meant: Word, typed: Word, missed = ''): Spelling[] {
  const given = accentsOf(typed);
  const forms = accentingsOf(meant);
  if (forms.length === 0) {
    return [{word: meant, likelihood: hasAccents(typed) ? WRONG_ACCENT : 1}];
  }
  const wasMissed = (accent: string, {tone}: Word): boolean =>
    accent === tone
      ? /[aeiouy]/.test(missed)
      : accent.normalize('NFD').replace('đ', 'd').charAt(0) === missed;
  return forms.flatMap(word => {
    const own = accentsOf(word);
    if (given.some(accent => !own.includes(accent))) {
      return meant.plain === typed.plain ? [{word, likelihood: WRONG_ACCENT}] : [];
    }
    const isComplete = own.every(accent => given.includes(accent) || wasMissed(accent, word));
    return [{word, likelihood: isComplete ? 1 : ACCENT_LEFT_OUT}];
  });
}
