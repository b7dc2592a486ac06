import {z} from 'zod';
import {SECOND} from '../../models/time';
import {httpPoster} from './httpClient';

const LARGEST_ANSWER_BYTES = 256 * 1024;
const MOST_TOKENS = 1024;

const toolCallSchema = z.object({
  id: z.string(),
  type: z.literal('function').default('function'),
  function: z.object({name: z.string(), arguments: z.string()}),
});
export type ToolCall = z.output<typeof toolCallSchema>;

const completionSchema = z.object({
  content: z.string().nullish(),
  tool_calls: z.array(toolCallSchema).nullish(),
});
type Completion = z.output<typeof completionSchema>;

const choiceSchema = z.object({message: completionSchema});
const answerSchema = z.object({choices: z.tuple([choiceSchema], z.unknown())});

export type ModelMessage =
  | {role: 'system' | 'user'; content: string}
  | ({role: 'assistant'} & Completion)
  | {role: 'tool'; tool_call_id: string; content: string};

export interface Tool {
  name: string;
  description: string;
  /** A JSON Schema. */
  parameters: object;
}

export interface LanguageModel {
  /** For all the calls that one answer takes. */
  readonly timeoutMs: number;
  complete(messages: ModelMessage[], tools: Tool[], signal: AbortSignal): Promise<Completion>;
}

export interface ModelLink {
  /** What comes before `/chat/completions`. */
  url: string;
  model: string;
  key?: string;
  timeoutMs?: number;
}

/** The default time-out leaves room inside the 15 seconds for which the app waits. */
export function modelOverHttp({
  url,
  model,
  key,
  timeoutMs = 12 * SECOND,
}: ModelLink): LanguageModel {
  const post = httpPoster({maxResponseSize: LARGEST_ANSWER_BYTES, connections: 128});
  return {
    timeoutMs,
    async complete(messages, tools, signal) {
      const response = await post(`${url}/chat/completions`, {
        headers: {'content-type': 'application/json', authorization: key && `Bearer ${key}`},
        body: JSON.stringify({
          model,
          messages,
          // Some endpoints refuse an empty list.
          tools:
            tools.length > 0 ? tools.map(tool => ({type: 'function', function: tool})) : undefined,
          temperature: 0,
          max_tokens: MOST_TOKENS,
        }),
        signal,
      });
      if (response.statusCode !== 200) {
        await response.body.dump();
        throw new Error(`The language model answered with status ${response.statusCode}.`);
      }
      return answerSchema.parse(await response.body.json()).choices[0].message;
    },
  };
}
