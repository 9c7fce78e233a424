import { buildCompletionResponse, buildJsonResponse } from '../../standIns/aiProviderResponses';
import { buildReply, startClient } from './fixture';

const REPLY_JSON = JSON.stringify(buildReply());

async function organiseWithChoice(choice) {
  const { organiseWithResponse } = await startClient();
  return organiseWithResponse(buildJsonResponse({ choices: [choice] }));
}

async function organiseWithFields(fields) {
  const { organiseWithResponse } = await startClient();
  return organiseWithResponse(buildCompletionResponse(buildReply(fields)));
}

test.each([
  ['only the required fields', REPLY_JSON],
  ['a code fence', `\`\`\`json\n${REPLY_JSON}\n\`\`\``],
  ['a thinking block', `<think>Perhaps {"title": "Draft"}?</think>\n${REPLY_JSON}`],
  ['prose around it', `Here you are: ${REPLY_JSON} Anything else?`],
  ['extra fields', JSON.stringify(buildReply({ id: 'other', confidence: 0.9 }))],
  [
    'content in parts',
    [
      { type: 'thinking', text: '{' },
      { type: 'text', text: REPLY_JSON.slice(0, 20) },
      { type: 'text', text: REPLY_JSON.slice(20) },
    ],
  ],
])('a reply with %s is accepted', async (_description, content) => {
  expect(await organiseWithChoice({ message: { content } })).toEqual(
    buildReply({ ingredients: [], methodSteps: [] }),
  );
});

test.each([
  ['invalidReply', { message: { content: 'This note is about milk.' } }],
  ['invalidReply', { message: { content: '{"title": "Unfinished' } }],
  ['invalidReply', { message: { content: '{}' } }],
  ['invalidReply', { message: { content: '' } }],
  ['invalidReply', { message: { content: null } }],
  ['truncatedReply', { message: { content: '{"title"' }, finish_reason: 'length' }],
  ['refused', { message: { content: null }, finish_reason: 'content_filter' }],
  ['refused', { message: { content: null, refusal: 'I cannot help.' } }],
])('%s is the code for the choice %j', async (expectedCode, choice) => {
  await expect(organiseWithChoice(choice)).rejects.toMatchObject({ code: expectedCode });
});

test.each([
  ['Shopping', 'shopping'],
  [' MEDICAL ', 'medical'],
  ['Home & Chores', 'home'],
  ['general_notes', 'general'],
  ['recipe', 'recipes'],
])('the category %j is read as %s', async (category, expectedCategory) => {
  expect(await organiseWithFields({ category })).toMatchObject({ category: expectedCategory });
});

test('an unknown category is refused', async () => {
  await expect(organiseWithFields({ category: 'finance' })).rejects.toMatchObject({
    code: 'unknownCategory',
  });
});

test.each([
  ['shopping', 'buy'],
  ['home', 'task'],
])('an item without a kind in a %s memory has the kind %s', async (category, expectedKind) => {
  const { items } = await organiseWithFields({ category, items: [{ text: 'Bulbs' }] });

  expect(items).toEqual([{ text: 'Bulbs', kind: expectedKind, dueDate: null, priority: 'medium' }]);
});

test('an item may be a bare string', async () => {
  expect((await organiseWithFields({ items: ['Milk'] })).items).toMatchObject([{ text: 'Milk' }]);
});

test('a space between the date and the time is accepted', async () => {
  const { reminders } = await organiseWithFields({ reminders: [{ fireAt: '2027-01-12 15:00' }] });

  expect(reminders).toMatchObject([{ fireAt: '2027-01-12T15:00' }]);
});

test('an untidy repeat is normalised', async () => {
  const repeat = { rule: 'RRULE:freq=daily;count=14;', timesOfDay: ['8:00', '20:00:00'] };

  const { reminders } = await organiseWithFields({ reminders: [{ fireAt: 'PT1H', repeat }] });

  expect(reminders[0].repeat).toEqual({
    rule: 'FREQ=DAILY;COUNT=14',
    timesOfDay: ['08:00', '20:00'],
    fromCompletion: false,
  });
});

test('control characters are removed from text and emoji are kept', async () => {
  expect((await organiseWithFields({ title: 'Mi\u0000lk\ud800 🥛' })).title).toBe('Milk 🥛');
});

test('200 items are accepted', async () => {
  expect((await organiseWithFields({ items: Array(200).fill('Milk') })).items).toHaveLength(200);
});

test.each([
  ['items', 201, 'Milk'],
  ['reminders', 51, { fireAt: 'PT1H' }],
])('a list of %s with %i entries is refused', async (field, length, entry) => {
  await expect(organiseWithFields({ [field]: Array(length).fill(entry) })).rejects.toMatchObject({
    code: 'oversizedReply',
  });
});
