import type {Language} from '../../../models/language';
import {sumOf} from '../../../models/money';
import {hasAccents, wordsOf} from '../words';
import {type Classifier, seededRandom, train} from './classifier';
import {examples, type Intent, intents} from './examples';
import {outsideOurScope} from './examples/outside';
import {featuresOf, tellingWordsOf} from './features';
import {lessonsFrom} from './lessons';

export interface Understanding {
  /** Missing when no reading is likely enough to act on. */
  intent?: Intent;
  /** Otherwise the answer admits doubt and offers a person. */
  sure: boolean;
}

const LIKELY = 0.27;
const SURE = 0.6;
const MAYBE_OUTSIDE = 0.15;
/** Missing a report of lost money costs more than fetching a person for nothing. */
const ALARMING = 0.2;

/** Doubt between intents that get much the same answer is no doubt about the answer. */
const KINDRED: Intent[][] = [
  ['productStock', 'restock'],
  ['returns', 'returnPolicy', 'warranty'],
  ['cancelOrder', 'changeOrder'],
  ['findProducts', 'cheaper', 'more', 'followUp'],
];

let classifier: Promise<Classifier<Intent>> | undefined;
let vocabularies: Record<Language, Set<string>> | undefined;

function learnExamples(): Promise<Classifier<Intent>> {
  const random = seededRandom();
  return train(intents, lessonsFrom(random), random);
}

/** The first call learns the examples, in short turns between other requests. */
export async function understand(text: string): Promise<Understanding> {
  if (wordsOf(text).length === 0) {
    return {sure: false};
  }
  const guesses = (await (classifier ??= learnExamples()))(featuresOf(tellingWordsOf(text)));
  const pooled = guesses.map(({label}) => {
    const kin = KINDRED.find(family => family.includes(label)) ?? [label];
    return {label, chance: sumOf(guesses, guess => (kin.includes(guess.label) ? guess.chance : 0))};
  });
  const best =
    pooled.find(({label, chance}) => label === 'lostMoney' && chance >= ALARMING) ??
    pooled.sort((one, other) => other.chance - one.chance).find(({chance}) => chance >= LIKELY);
  const outside = sumOf(guesses, ({label, chance}) =>
    label in outsideOurScope && label !== best?.label ? chance : 0,
  );
  return {intent: best?.label, sure: (best?.chance ?? 0) >= SURE && outside < MAYBE_OUTSIDE};
}

export function needsPerson(intent?: Intent): boolean {
  return intent === 'lostMoney' || intent === 'person';
}

function vocabularyOf(language: Language): Set<string> {
  const words = wordsOf(Object.values(examples[language]).join(' '));
  return new Set(words.map(word => word.plain).filter(word => /^\D{2,}/.test(word)));
}

/** Missing when the words do not tell, as with an order's code alone. */
export function languageOf(text: string): Language | undefined {
  const {vi, en} = (vocabularies ??= {vi: vocabularyOf('vi'), en: vocabularyOf('en')});
  const words = wordsOf(text);
  const english = words.filter(word => en.has(word.text) && !vi.has(word.text)).length;
  const vietnamese = words.filter(
    word => hasAccents(word) || (vi.has(word.text) && !en.has(word.text)),
  ).length;
  // An English question names goods and places in Vietnamese, so its own words weigh more.
  if (english > 0 && (english > 1 ? english * 2 : english) >= vietnamese) {
    return 'en';
  }
  return vietnamese > 0 ? 'vi' : undefined;
}
