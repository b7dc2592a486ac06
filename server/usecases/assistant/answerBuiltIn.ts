import type {Intent} from '../../language/assistant/examples';
import {askedForIn, soughtIn} from '../../language/assistant/references';
import {needsPerson, type Understanding} from '../../language/assistant/understand';
import {wordsOf} from '../../language/words';
import {chooseSkill} from './chooseSkill';
import {readClues} from './clues';
import type {Memory, Turn} from './memory';
import {doubt, notUnderstood, remarks} from './remarks';
import {type Asker, lines, sentences} from './skill';
import {inputSchemaOf, skills} from './skills';
import {isOnlyGoods} from './skills/searching';
import {isOnlyVariant} from './skills/whichProduct';

const LONGEST_FOLLOW_UP = 6;

/** The classifier does not know the catalogue: "xà phòng hoa hồng" is soap, and no commission. */
async function reconsider(
  asker: Asker,
  text: string,
  guess: Understanding,
  {productId}: Memory,
): Promise<Understanding> {
  if (wordsOf(text).length > LONGEST_FOLLOW_UP) {
    return guess;
  }
  if (!guess.sure && (await isOnlyVariant(asker, productId, text))) {
    return {intent: guess.intent === 'productPrice' ? guess.intent : 'followUp', sure: true};
  }
  const readings: [Intent, string | false | undefined][] = [
    ['findProducts', (!guess.sure || guess.intent !== 'findProducts') && soughtIn(text)],
    ['productStock', !guess.sure && askedForIn(text)],
    ['followUp', !guess.sure && text],
  ];
  for (const [intent, goods] of readings) {
    if (goods && (await isOnlyGoods(asker.context, goods))) {
      return {intent, sure: true};
    }
  }
  return {intent: guess.intent ?? 'followUp', sure: guess.sure || guess.intent === 'followUp'};
}

export async function answerBuiltIn(
  asker: Asker,
  text: string,
  guess: Understanding,
  memory: Memory,
): Promise<Turn> {
  const {language} = asker.context;
  const {intent, sure} = await reconsider(asker, text, guess, memory);
  const remark = intent && remarks[intent];
  const chosen = intent && (await chooseSkill(asker, intent, readClues(text, memory), memory));
  if (!chosen) {
    const {
      offerHandoff,
      suggestions,
      [language]: said,
    } = remark && (sure || needsPerson(intent)) ? remark : notUnderstood;
    return {reply: {text: said, offerHandoff, suggestions}};
  }

  const call = {skill: chosen.skill, input: inputSchemaOf(chosen.skill).parse(chosen.input)};
  const reply = await skills[call.skill].answer(asker, call.input);
  const caveat = remark?.offerHandoff && remark[language];
  const offersPerson = Boolean(caveat || reply.offerHandoff);
  const isDoubtful = !sure && !offersPerson;
  return {
    call,
    reply: {
      ...reply,
      text: lines(sentences(caveat, reply.text), isDoubtful && doubt[language]),
      offerHandoff: offersPerson || isDoubtful,
    },
  };
}
