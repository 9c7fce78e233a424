import { TEST_PROVIDER } from '../../dev/testProvider';
import type { AskRequest, OrganiseRequest } from '../../src/types/ai';
import { buildAskReply, buildOrganiseReply } from './aiProviderReplies';
import {
  buildCompletionResponse,
  buildErrorResponse,
  buildJsonResponse,
  FAILURE_RESPONSES,
} from './aiProviderResponses';
import type { AiBehaviour } from './aiProviderResponses';

interface CompletionRequestBody {
  model: string;
  messages: { role: string; content: string }[];
  response_format?: { type: string };
}

interface LoggedRequest {
  url: string;
  headers: Record<string, string>;
  body: CompletionRequestBody | null;
  /** The parsed user message. */
  input: OrganiseRequest | AskRequest | null;
}

/** Returns a response, or null to let the stand-in answer. */
type Responder = (request: LoggedRequest) => Response | null;

function parseRequest(url: string, init: RequestInit): LoggedRequest {
  const body: CompletionRequestBody | null = init.body ? JSON.parse(String(init.body)) : null;
  const userMessage = body?.messages.find((message) => message.role === 'user');
  return {
    url,
    headers: Object.fromEntries(new Headers(init.headers).entries()),
    body,
    input: userMessage ? JSON.parse(userMessage.content) : null,
  };
}

/** A chat-completions provider as a `fetch` function. It uses web APIs only. */
export function createAiProviderStandIn() {
  const state = {
    behaviour: 'success' as AiBehaviour,
    /** Null accepts any request, as a home server does. */
    key: TEST_PROVIDER.key as string | null,
    models: [TEST_PROVIDER.model, 'stand-in-large'],
    responseFormats: ['json_schema', 'json_object'],
  };
  const requests: LoggedRequest[] = [];
  const repliesByText = new Map<string, unknown>();
  let responder: Responder | null = null;
  let responseGate = Promise.resolve();

  function buildReply(input: OrganiseRequest | AskRequest): unknown {
    if ('question' in input) return repliesByText.get(input.question) ?? buildAskReply(input);
    return repliesByText.get(input.rawText) ?? buildOrganiseReply(input);
  }

  function buildResponse({ url, headers, body, input }: LoggedRequest) {
    const { behaviour, key, models, responseFormats } = state;
    const { pathname } = new URL(url);
    if (behaviour === 'unreachable') return FAILURE_RESPONSES.unreachable();
    if (key && headers.authorization !== `Bearer ${key}`) return FAILURE_RESPONSES[401]();
    if (pathname === '/v1/models') return buildJsonResponse({ data: models.map((id) => ({ id })) });
    if (pathname !== '/v1/chat/completions') return buildErrorResponse(404, 'Unknown path.');
    if (!body || !input) return buildErrorResponse(400, 'A user message is required.');
    if (!models.includes(body.model)) return buildErrorResponse(404, 'The model does not exist.');
    if (body.response_format && !responseFormats.includes(body.response_format.type)) {
      return buildErrorResponse(400, 'This response_format is not supported.');
    }
    if (behaviour !== 'success') return FAILURE_RESPONSES[behaviour]();
    return buildCompletionResponse(buildReply(input));
  }

  const handleRequest: typeof fetch = async (url, init = {}) => {
    const request = parseRequest(String(url), init);
    requests.push(request);
    await responseGate;
    return responder?.(request) ?? buildResponse(request);
  };

  return {
    fetch: handleRequest,
    state,
    /** Every request, in order of arrival. */
    requests,
    listOrganiseRequests: () =>
      requests.flatMap(({ input }) => (input && 'rawText' in input ? [input] : [])),
    listAskRequests: () =>
      requests.flatMap(({ input }) => (input && 'question' in input ? [input] : [])),
    setBehaviour(behaviour: AiBehaviour) {
      state.behaviour = behaviour;
    },
    /** Sets what the model writes for the note or the question `text`. */
    setReply(text: string, reply: unknown) {
      repliesByText.set(text, reply);
    },
    setResponder(nextResponder: Responder | null) {
      responder = nextResponder;
    },
    /** Logs requests but answers none until the returned function is called. */
    holdResponses(): () => void {
      let releaseResponses = () => {};
      responseGate = new Promise((resolve) => {
        releaseResponses = resolve;
      });
      return releaseResponses;
    },
  };
}
