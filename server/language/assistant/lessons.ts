import {type Language, languages} from '../../../models/language';
import type {Word} from '../words';
import type {Lesson, Random} from './classifier';
import {examples, type Intent, intents} from './examples';
import {fillings} from './examples/fillings';
import {featuresOf, tellingWordsOf} from './features';

const FEWEST_VARIATIONS = 5;
const LESSONS_PER_INTENT: Record<Language, number> = {vi: 100, en: 40};
const PADDED_SHARE = 0.45;
const UNACCENTED_SHARE = 0.3;

/** These are whole messages: the same words inside a longer one mean something else. */
const SAID_ALONE: Intent[] = ['greeting', 'thanks', 'yes', 'no', 'followUp', 'more', 'cheaper'];

/** Words, and between them the names of fillings. */
type Template = (Word | string)[];

function templatesOf(list: string): Template[] {
  return list
    .split(';')
    .map(text =>
      text.split(/[{}]/).flatMap((part, at): Template => (at % 2 ? [part] : tellingWordsOf(part))),
    );
}

function fillerOf(language: Language, random: Random): (template: Template) => Word[] {
  const choices = new Map(
    Object.entries(fillings[language]).map(([name, list]) => [name, templatesOf(list)]),
  );
  return function fill(template, words: Word[] = []): Word[] {
    for (const part of template) {
      if (typeof part === 'string') {
        const among = choices.get(part) ?? [];
        fill(among[Math.floor(random() * among.length)] ?? [], words);
      } else {
        words.push(part);
      }
    }
    return words;
  };
}

/** Each example several times over: with other goods, with politeness, and without accents. */
export function* lessonsFrom(random: Random): Generator<Lesson<Intent>> {
  const sometimes = (padding: string): Template => (random() < PADDED_SHARE ? [padding] : []);
  for (const language of languages) {
    const fill = fillerOf(language, random);
    for (const label of intents) {
      const templates = templatesOf(examples[language][label]);
      const turns = Math.max(FEWEST_VARIATIONS, LESSONS_PER_INTENT[language] / templates.length);
      for (const template of templates) {
        for (let turn = 0; turn < turns; turn++) {
          const isBare = turn === 0 || SAID_ALONE.includes(label);
          const words = fill(
            isBare ? template : [...sometimes('before'), ...template, ...sometimes('after')],
          );
          const typed =
            random() < UNACCENTED_SHARE ? words.map(word => ({...word, text: word.plain})) : words;
          yield {label, features: featuresOf(typed)};
        }
      }
    }
  }
}
