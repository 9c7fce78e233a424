import * as fc from 'fast-check';
import { MAX_LENGTH } from '../../../src/constants/limits';
import { applyAiReply } from '../../../src/rules/organising/recordTransforms';
import { createAiConnector } from '../../../src/services/ai/connector';
import { AiError } from '../../../src/types/aiError';
import { countCodePoints } from '../../../src/utils/text';
import { TEST_PROVIDER } from '../../../dev/testProvider';
import { buildCompletionResponse } from '../../standIns/aiProviderResponses';
import { createClockStandIn } from '../../standIns/clock';
import { buildEditContext, buildRecord, TEST_TIME } from '../../support/builders';
import { buildReply, ORGANISE_REQUEST } from './fixture';

const PARAMETERS = { seed: 20270107, numRuns: 300 };

const anyText = fc.string({ unit: 'binary', maxLength: 400 });
const anyValue = fc.jsonValue({ maxDepth: 2 });
const mixWithNoise = (...examples) =>
  fc.oneof({ arbitrary: fc.constantFrom(...examples), weight: 4 }, anyValue);

const anyDate = mixWithNoise(
  ...['2027-01-12', '2027-02-30', '2027-03-28T01:30', '2027-01-12T24:00', '2027-01-12T15:00+99:00'],
  ...['0000-01-01', '9998-12-31T23:59', '9999-12-31', 'PT20M', '-PT5M', 'P', 'P99999999999Y'],
);
const anyRepeat = fc.record({
  rule: mixWithNoise(
    ...['FREQ=DAILY;COUNT=21', 'FREQ=HOURLY', 'FREQ=SECONDLY', 'FREQ=DAILY;INTERVAL=0'],
    ...['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', 'FREQ=WEEKLY;UNTIL=19990101', 'FREQ=MONTHLY'],
  ),
  timesOfDay: mixWithNoise([], ['08:00', '20:00'], ['25:61']),
  fromCompletion: fc.boolean(),
});
const anyReply = fc.record({
  title: anyText,
  summary: fc.oneof(anyText, anyValue),
  priority: anyValue,
  isEvent: anyValue,
  ingredients: fc.oneof(fc.array(anyText), anyValue),
  items: fc.array(fc.record({ text: anyText, dueDate: anyDate, kind: anyValue }), { maxLength: 4 }),
  reminders: fc.array(
    fc.record({ label: anyText, fireAt: anyDate, repeat: fc.oneof(anyRepeat, anyValue) }),
    { maxLength: 3 },
  ),
});

/** Runs the real client on a `fetch` that opens no connection. */
function organiseWithResponse(response) {
  const clock = createClockStandIn(TEST_TIME);
  const connector = createAiConnector({ fetch: async () => response, clock });
  return connector.createClient(TEST_PROVIDER).organise(ORGANISE_REQUEST);
}

async function expectNoteOrAiError(response) {
  await organiseWithResponse(response).then(
    (note) => expect(note).toHaveProperty('category'),
    (error) => expect(error).toBeInstanceOf(AiError),
  );
}

test('any status and body give a note or an AiError', async () => {
  const anyBody = fc.oneof(
    anyText,
    fc.json(),
    fc.record({ error: anyValue, choices: anyValue }, { requiredKeys: [] }).map(JSON.stringify),
  );
  const anyStatus = fc.constantFrom(200, 201, 302, 400, 401, 404, 422, 429, 500);

  await fc.assert(
    fc.asyncProperty(anyBody, anyStatus, (body, status) =>
      expectNoteOrAiError(new Response(body, { status })),
    ),
    PARAMETERS,
  );
});

test('a valid reply with any text spliced into it gives a note or an AiError', async () => {
  const json = JSON.stringify(buildReply({ items: ['Milk'], reminders: [{ fireAt: 'PT1H' }] }));

  await fc.assert(
    fc.asyncProperty(fc.nat(json.length), fc.nat(8), fc.string(), (index, length, insertion) => {
      const content = json.slice(0, index) + insertion + json.slice(index + length);
      return expectNoteOrAiError(buildCompletionResponse(content));
    }),
    PARAMETERS,
  );
});

test('any field values give a memory within its limits', async () => {
  await fc.assert(
    fc.asyncProperty(anyReply, async (fields) => {
      const note = await organiseWithResponse(buildCompletionResponse(buildReply(fields)));
      const record = buildRecord('dentist Tuesday 3pm');

      const { memory, items, reminders } = applyAiReply(record, note, 'en-GB', buildEditContext());

      expect(memory.title).not.toBe('');
      expect(countCodePoints(memory.title)).toBeLessThanOrEqual(MAX_LENGTH.title);
      expect(countCodePoints(memory.summary)).toBeLessThanOrEqual(MAX_LENGTH.summary);
      for (const { text } of items) expect(text).not.toBe('');
      for (const { fireAt } of reminders) expect(new Date(fireAt).toISOString()).toBe(fireAt);
    }),
    PARAMETERS,
  );
});

test.each([
  ['deeply nested arrays', '['.repeat(100_000) + ']'.repeat(100_000)],
  ['unclosed thinking blocks', '<think>{'.repeat(30_000)],
  ['one repeated word', 'model '.repeat(50_000)],
])('a large body of %s is refused', async (_description, text) => {
  for (const response of [buildCompletionResponse(text), new Response(text, { status: 400 })]) {
    await expect(organiseWithResponse(response)).rejects.toBeInstanceOf(AiError);
  }
});
