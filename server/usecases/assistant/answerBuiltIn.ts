import type {Understanding} from '../../language/assistant/understand';
import {wordsOf} from '../../language/words';
import {chooseSkill} from './chooseSkill';
import {readClues} from './clues';
import type {Memory, Turn} from './memory';
import {doubt, notUnderstood, remarks} from './remarks';
import {type Asker, lines, sentences} from './skill';
import {inputSchemaOf, skills} from './skills';

const LONGEST_BARE_NAME = 6;

export async function answerBuiltIn(
  asker: Asker,
  text: string,
  understood: Understanding,
  memory: Memory,
): Promise<Turn> {
  const {language} = asker.context;
  // A few unfamiliar words may be the name of goods, which the catalogue can tell.
  const intent =
    understood.intent ?? (wordsOf(text).length <= LONGEST_BARE_NAME ? 'followUp' : undefined);
  const remark = intent && remarks[intent];
  const chosen = intent && (await chooseSkill(asker, intent, readClues(text, memory), memory));
  if (!chosen) {
    const {
      offerHandoff,
      suggestions,
      [language]: said,
    } = remark && (understood.sure || remark.offerHandoff) ? remark : notUnderstood;
    return {reply: {text: said, offerHandoff, suggestions}};
  }

  const call = {skill: chosen.skill, input: inputSchemaOf(chosen.skill).parse(chosen.input)};
  const reply = await skills[call.skill].answer(asker, call.input);
  const caveat = remark?.offerHandoff && remark[language];
  const offersPerson = Boolean(caveat || reply.offerHandoff);
  const isDoubtful = !understood.sure && understood.intent !== 'followUp' && !offersPerson;
  return {
    call,
    reply: {
      ...reply,
      text: lines(sentences(caveat, reply.text), isDoubtful && doubt[language]),
      offerHandoff: offersPerson || isDoubtful,
    },
  };
}
