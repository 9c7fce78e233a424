import { z } from 'zod';
import { AiError } from '../../types/aiError';
import { parseJson } from '../../utils/parseJson';

const THINKING_END_TAG = /<\/(?:think|thinking|thought|reasoning)>|\[\/think\]/i;

const contentPartSchema = z.object({ type: z.string().optional(), text: z.string().optional() });
const contentSchema = z.union([
  z.string(),
  z.array(contentPartSchema).transform((parts) =>
    parts
      .filter(({ type = 'text' }) => type === 'text')
      .map((part) => part.text)
      .join(''),
  ),
]);
const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: contentSchema.nullish(), refusal: z.string().nullish() }).nullish(),
});
const completionSchema = z.object({ choices: z.array(choiceSchema) });

/** Finds the object in content that has a thinking block, a code fence or prose around it. */
function parseEmbeddedObject(content: string): unknown {
  const answer = content.slice(Math.max(0, content.search(THINKING_END_TAG)));
  return parseJson(answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1));
}

/** Returns the JSON value that the model wrote, or undefined when it wrote none. */
export function parseCompletionBody(text: string): unknown {
  // An HTML page means a wrong address. As an invalid reply it would fail every waiting job.
  if (text.trimStart().startsWith('<')) throw new AiError('endpointNotFound');

  const choice = completionSchema.safeParse(parseJson(text)).data?.choices[0];
  if (!choice) throw new AiError('invalidReply');
  const { finish_reason: finishReason, message } = choice;
  if (finishReason === 'content_filter' || message?.refusal) throw new AiError('refused');
  if (finishReason === 'length') throw new AiError('truncatedReply');
  if (finishReason === 'error') throw new AiError('serverError');

  const content = message?.content ?? '';
  return parseJson(content) ?? parseEmbeddedObject(content);
}
