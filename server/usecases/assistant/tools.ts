import {z} from 'zod';
import {skillNames} from '../../../models/assistant';
import type {Tool, ToolCall} from '../../partners/languageModel';
import type {Turn} from './memory';
import type {Asker} from './skill';
import {inputSchemaOf, skills} from './skills';

const offerPerson: Tool = {
  name: 'offerPerson',
  description:
    'Shows a button that fetches a person. For lost money, and whatever no other tool covers',
  parameters: {type: 'object', properties: {}},
};

export const tools: Tool[] = [
  ...skillNames.map(name => ({
    name,
    description: skills[name].purpose,
    parameters: z.toJSONSchema(inputSchemaOf(name), {io: 'input'}),
  })),
  offerPerson,
];

function argumentsOf({function: called}: ToolCall): unknown {
  try {
    // Models often send null or nothing for a field that they mean to leave out.
    return JSON.parse(called.arguments || '{}', (_, value) =>
      value === '' ? undefined : (value ?? undefined),
    );
  } catch {
    return undefined;
  }
}

/** Gives nothing for a tool that was not offered, or for arguments that do not fit it. */
export async function runTool(
  asker: Asker,
  offered: Tool[],
  call: ToolCall,
): Promise<Turn | undefined> {
  const tool = offered.find(({name}) => name === call.function.name);
  if (tool === offerPerson) {
    const text = asker.t(
      'Việc này cần nhân viên hỗ trợ bạn.',
      'A person needs to help you with this.',
    );
    return {reply: {text, offerHandoff: true}};
  }
  const skill = skillNames.find(name => name === tool?.name);
  const input = skill && inputSchemaOf(skill).safeParse(argumentsOf(call)).data;
  return skill && input && {call: {skill, input}, reply: await skills[skill].answer(asker, input)};
}

/** All that the model learns from a tool. It has no address, phone or bank account. */
export function resultOf(turn?: Turn): string {
  return JSON.stringify(
    turn
      ? {
          text: turn.reply.text,
          products: turn.reply.products?.map(({id, title}) => ({id, title})),
          orders: turn.reply.orders?.map(({id, code}) => ({id, code})),
        }
      : {error: 'That tool is not available, or its arguments are wrong.'},
  );
}
