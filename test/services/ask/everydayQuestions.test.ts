import { DAY_MS } from '../../../src/constants/durations';
import { askOnDevice, findSourceIds, setUpApp } from './support';

let app;
setUpApp((startedApp) => (app = startedApp));

/** Saves one sorted note a day. */
async function saveNotes(...texts) {
  await app.services.settings.updateSettings({ isDeviceSortingEnabled: true });
  const memoryIds = [];
  for (const text of texts) {
    memoryIds.push(await app.saveThought(text));
    app.device.clock.advanceBy(DAY_MS);
  }
  return memoryIds;
}

test.each([
  'where do we keep the passports',
  'where r the passports',
  'which drawer are the passports in',
  'I can’t find the passports',
])('"%s" quotes the newest place, though an older note shares more words', async (question) => {
  await saveNotes(
    'passports r in the drawer, we keep them there',
    'moved the passports to the safe',
  );
  expect((await askOnDevice(app, question)).fact.text).toBe('moved the passports to the safe');
});

test('a plan to take an object somewhere is not its location', async () => {
  await saveNotes('passports are in the safe', 'take the passports to the bank');
  expect((await askOnDevice(app, 'where are the passports')).fact.text).toContain('safe');
});

test.each(['where is the drill', 'who has the drill'])('"%s" quotes a loan', async (question) => {
  await saveNotes('the drill is in the shed', 'lent the drill to Dave');
  expect((await askOnDevice(app, question)).fact.text).toBe('lent the drill to Dave');
});

test.each([
  ['have I called the plumber', { type: 'toDo', label: 'Call the plumber' }],
  ['do we need milk', { type: 'toBuy', label: 'Milk' }],
  ['are eggs on the list?', { type: 'toBuy', label: 'Eggs' }],
])('"%s" says that the item is open', async (question, expected) => {
  await saveNotes('call the plumber', 'buy milk and eggs');
  expect((await askOnDevice(app, question)).fact).toMatchObject(expected);
});

test('a later note that a task was done outweighs its open item', async () => {
  await saveNotes('call the plumber', 'called the plumber, no answer');
  expect((await askOnDevice(app, 'have I called the plumber')).fact.type).toBe('quote');
});

test('a removed item is not quoted as needed', async () => {
  await saveNotes('buy eggs');
  const { aisles } = await app.services.shopping.getList();
  await app.services.shopping.deleteRow(aisles[0].rows[0]);
  expect((await askOnDevice(app, 'do we need eggs')).fact).toBeNull();
});

test('an item with a reminder is on the agenda once', async () => {
  await saveNotes('pay council tax by 12 January');
  const { list } = await askOnDevice(app, 'what’s on next week');
  expect([...list.occurrences, ...list.items]).toHaveLength(1);
});

test.each(['what did I note on Friday', 'notes from 8 January'])(
  '"%s" lists the notes of that day',
  async (question) => {
    const [, fridayId] = await saveNotes('the gate sticks', 'Sam likes figs', 'the car is blue');
    expect(await findSourceIds(app, question)).toEqual([fridayId]);
  },
);

test('an owner’s name alone selects no memory', async () => {
  const [dentistId] = await saveNotes('Nia saw the dentist', 'Nia shoe size 11');
  expect(await findSourceIds(app, 'when was Nia’s last dentist visit')).toEqual([dentistId]);
});

test.each([
  ['who is our mechanic', 'Priya did the clutch, £400'],
  ['how tall is Ida', 'Ida was 112 cm at her check-up'],
  ['what is Mum’s address', 'Mum is at 4 Orchard Crescent'],
])('"%s" finds a note that only implies its topic', async (question, note) => {
  const [memoryId] = await saveNotes(note, 'the gate sticks');
  expect(await findSourceIds(app, question)).toEqual([memoryId]);
});

test.each([
  ['dentist Tuesday 3pm', 'dentist moved to Monday', 'what’s on on Tuesday'],
  ['dentist Tuesday 3pm', 'dentist is cancelled', 'what’s on on Tuesday'],
  ['swimming every Saturday 9am', 'no more swimming', 'what’s on on Saturday'],
])('the unsorted note "%s" leaves the agenda after "%s"', async (note, correction, question) => {
  const { corrections, search } = app.services;
  await app.saveThought(note);
  await search.waitForIndex();
  const proposal = await corrections.proposeCorrection(correction);
  await corrections.applyCorrection(proposal, proposal.options[0]);
  expect(await findSourceIds(app, question)).toEqual([]);
});
