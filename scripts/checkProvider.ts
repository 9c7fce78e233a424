// Runs the app's AI client against the provider in AI_ADDRESS, AI_MODEL and AI_KEY.
import messages from '../src/locales/en/ai.json';
import { findProviderInputErrors } from '../src/rules/organising/providerInput';
import { buildSampleRequest } from '../src/rules/organising/requests';
import { createAiConnector } from '../src/services/ai/connector';
import { settleRequest } from '../src/services/organising/settleRequest';
import type { Clock } from '../src/services/ports/system';
import type { AskRequest, ProviderInput } from '../src/types/ai';

const FIELDS = ['address', 'model', 'key'] as const;

const SAMPLE_QUESTION: AskRequest = {
  question: 'What do I need to buy?',
  memories: [
    {
      id: '00000000-0000-4000-8000-000000000001',
      title: 'Groceries',
      summary: 'For the weekend.',
      openItems: ['Bread', 'Apples'],
    },
  ],
};

const nodeClock: Clock = {
  getCurrentTime: () => ({ now: new Date().toISOString(), timeZone: 'UTC' }),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

function listInputErrors(input: ProviderInput): string[] {
  const errors = findProviderInputErrors(input, null);
  return FIELDS.flatMap((field) => {
    const errorCode = errors[field];
    return errorCode ? `AI_${field.toUpperCase()}: ${messages.fieldErrors[errorCode]}` : [];
  });
}

/** Prints the outcome and resolves to whether the request succeeded. */
async function checkRequest(methodName: string, sendRequest: () => Promise<unknown>) {
  const startedAtMs = Date.now();
  const { error } = await settleRequest(sendRequest());
  if (error) console.error(`${methodName} failed (${error.code}): ${messages.errors[error.code]}`);
  else console.log(`${methodName} passed in ${Date.now() - startedAtMs} ms`);
  return error === null;
}

async function checkProvider(input: ProviderInput): Promise<boolean> {
  const inputErrors = listInputErrors(input);
  if (inputErrors.length > 0) {
    console.error(inputErrors.join('\n'));
    return false;
  }

  const client = createAiConnector({ fetch, clock: nodeClock }).createClient({
    address: input.address,
    model: input.model.trim(),
    key: input.key.trim() || null,
  });
  const sampleNote = buildSampleRequest(nodeClock.getCurrentTime());
  return (
    (await checkRequest('organise', () => client.organise(sampleNote))) &&
    (await checkRequest('ask', () => client.ask(SAMPLE_QUESTION)))
  );
}

void checkProvider({
  address: process.env.AI_ADDRESS ?? '',
  model: process.env.AI_MODEL ?? '',
  key: process.env.AI_KEY ?? '',
}).then((hasPassed) => {
  process.exitCode = hasPassed ? 0 : 1;
});
