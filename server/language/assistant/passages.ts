import type {Word} from '../words';
import {withVietnameseNames} from './glossary';
import {isIn} from './names';
import {namingWordsOf} from './smallWords';

const LONGEST_PASSAGE = 280;
const LONGEST_SPOKEN_TITLE = 50;

function cut(text: string, length: number): string {
  return text.length > length ? `${text.slice(0, length).replace(/[\s,]+\S*$/, '')}…` : text;
}

/** A title without its promotions, short enough to be said in a sentence. */
export function shortTitle(title: string): string {
  const bare = title.replace(/[[【][^\]】]*[\]】]|\p{Extended_Pictographic}|\ufe0f/gu, ' ');
  return cut(bare.replace(/\s+/g, ' ').trim() || title, LONGEST_SPOKEN_TITLE);
}

export function openingOf(description: string): string {
  return cut(description.replace(/\s+/g, ' '), LONGEST_PASSAGE);
}

/** What a question asks about a product, besides naming it. */
export function topicOf(question: string, title: string): Word[] {
  const isInTitle = isIn(title);
  return namingWordsOf(withVietnameseNames(question)).filter(word => !isInTitle(word));
}

/** The sentence of a description that has the most of these words, if it has half of them. */
export function passageOn(topic: Word[], description: string): string | undefined {
  const [best] = description
    .split(/(?<=[.!?])\s+|\n+/)
    .map(text => ({text, shared: topic.filter(isIn(text)).length}))
    .sort((one, other) => other.shared - one.shared);
  return best && best.shared > 0 && best.shared * 2 >= topic.length
    ? openingOf(best.text)
    : undefined;
}
