import { z } from 'zod';
import { COMPLETIONS_PATH } from '../../rules/organising/providerAddress';
import { validateProviderAddress } from '../../rules/organising/providerInput';
import type { ProviderConnection } from '../../types/ai';
import { AiError } from '../../types/aiError';
import { parseJson } from '../../utils/parseJson';
import type { AiClient, AiConnector } from '../ports/ai';
import type { Clock } from '../ports/system';
import { parseCompletionBody } from './completionBody';
import { runWithTimeout, sendRequest } from './http';
import { parseAskReply, parseOrganiseReply } from './parseReplies';
import { buildAskPrompt, buildOrganisePrompt } from './prompts';
import type { Prompt } from './prompts';
import { findFailure, isFormatRejection, toAiError } from './providerErrors';

interface ConnectorOptions {
  fetch: typeof fetch;
  clock: Clock;
  defaults?: Pick<ProviderConnection, 'address' | 'model'>;
}

/** In the order in which they are tried. */
const RESPONSE_FORMATS = ['json_schema', 'json_object', 'none'] as const;
type ResponseFormat = (typeof RESPONSE_FORMATS)[number];

const MAX_COMPLETION_BYTES = 512 * 1024;
const MAX_MODEL_LIST_BYTES = 4 * 1024 * 1024;

const modelsSchema = z.array(z.object({ id: z.string() }));
const modelListSchema = z.union([
  z.object({ data: modelsSchema }).transform((list) => list.data),
  modelsSchema,
]);

// Some provider rejects each of the protocol's other parameters, so none of them is sent.
function buildRequestBody(model: string, prompt: Prompt, format: ResponseFormat) {
  const { instructions, input, schemaName, schema } = prompt;
  return {
    model,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: JSON.stringify(input) },
    ],
    response_format: {
      json_schema: { type: format, json_schema: { name: schemaName, strict: true, schema } },
      json_object: { type: format },
      none: undefined,
    }[format],
  };
}

/** Connects to any provider that speaks the chat-completions protocol. */
export function createAiConnector({ fetch, clock, defaults }: ConnectorOptions): AiConnector {
  const acceptedFormats = new Map<string, ResponseFormat>();

  async function requestCompletion(
    { address, model, key }: ProviderConnection,
    prompt: Prompt,
    signal: AbortSignal,
  ): Promise<unknown> {
    const url = validateProviderAddress(address).baseUrl + COMPLETIONS_PATH;
    const request = { url, key, maxResponseBytes: MAX_COMPLETION_BYTES, signal };
    const modelId = `${url} ${model}`;
    const startIndex = RESPONSE_FORMATS.indexOf(acceptedFormats.get(modelId) ?? 'json_schema');

    for (const format of RESPONSE_FORMATS.slice(startIndex)) {
      const body = buildRequestBody(model, prompt, format);
      const response = await sendRequest(fetch, { ...request, body });
      const failure = findFailure(response);
      if (!failure) {
        acceptedFormats.set(modelId, format);
        return parseCompletionBody(response.text);
      }
      if (!isFormatRejection(failure)) throw toAiError(failure, clock.getCurrentTime().now);
    }
    throw new AiError('requestRejected');
  }

  function createClient(connection: ProviderConnection): AiClient {
    function sendPrompt(prompt: Prompt, callerSignal?: AbortSignal) {
      const operation = (signal: AbortSignal) => requestCompletion(connection, prompt, signal);
      return runWithTimeout(clock, operation, callerSignal);
    }

    return {
      organise: async (request, signal) =>
        parseOrganiseReply(await sendPrompt(buildOrganisePrompt(request), signal)),
      ask: async (request, signal) =>
        parseAskReply(await sendPrompt(buildAskPrompt(request), signal), request),
    };
  }

  async function listModels({ address, key }: Omit<ProviderConnection, 'model'>) {
    const url = `${validateProviderAddress(address).baseUrl}/models`;
    const response = await runWithTimeout(clock, (signal) =>
      sendRequest(fetch, { url, key, maxResponseBytes: MAX_MODEL_LIST_BYTES, signal }),
    );
    const failure = findFailure(response);
    if (failure) throw toAiError(failure, clock.getCurrentTime().now);
    const models = modelListSchema.safeParse(parseJson(response.text)).data;
    if (!models) throw new AiError('endpointNotFound');
    return [...new Set(models.map((model) => model.id))].sort();
  }

  return { defaults: defaults ?? { address: '', model: '' }, createClient, listModels };
}
