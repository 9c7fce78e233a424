import { buildItem, buildProposedReminder } from '../../support/builders';
import { askOnDevice, setUpApp } from './support';

const WEEKLY = { rule: 'FREQ=WEEKLY;BYDAY=SA;COUNT=3', timesOfDay: [], fromCompletion: false };

let app;
let dentist;
setUpApp(async (startedApp) => {
  app = startedApp;
  dentist = await app.addOrganisedMemory({
    title: 'Dentist Tuesday 3pm',
    summary: 'Check-up on Tuesday 12 January at 15:00.',
    reminders: [buildProposedReminder('Dentist', '2027-01-12T15:00')],
  });
  await app.addOrganisedMemory({
    title: 'Swimming',
    reminders: [buildProposedReminder('Leo’s swimming', '2027-01-09T09:00', { repeat: WEEKLY })],
  });
  await app.addOrganisedMemory({
    items: [
      ...['Milk', 'Oat milk', '6 eggs', 'Bread'].map((text) => buildItem(text, { kind: 'buy' })),
      buildItem('Call the plumber'),
      buildItem('Cancel the gym'),
      buildItem('Tax return', { dueDate: '2027-01-20' }),
    ],
  });
  await app.services.search.waitForIndex();
});

async function applyOnlyOption(text) {
  const proposal = await app.services.corrections.proposeCorrection(text);
  expect(proposal?.options).toHaveLength(1);
  return app.services.corrections.applyCorrection(proposal, proposal.options[0]);
}

async function listAlarmTimes(title) {
  const { rows } = await app.services.memories.listOverviews(null);
  const { memory } = rows.find((row) => row.memory.title.startsWith(title));
  return (await app.listArmedNotifications())
    .filter(({ payload }) => payload.type === 'reminder' && payload.memoryId === memory.id)
    .map(({ fireAt }) => fireAt.slice(5, 16))
    .sort();
}

test.each([
  ['dentist moved to Monday 4pm', '01-11T16:00'],
  ['The dentist appointment has been rescheduled for 20 January.', '01-20T15:00'],
  ['dentist is now at 4.30pm', '01-12T16:30'],
  ['dentist pushed back to 4', '01-12T16:00'],
  ['move the dentist from Tuesday to Wednesday', '01-13T15:00'],
  ['Tuesday’s dentist moved to Friday', '01-08T15:00'],
  ['dentist is Monday, not Tuesday', '01-11T15:00'],
  ['dentist pushed back an hour', '01-12T16:00'],
  ['dentist is half an hour earlier', '01-12T14:30'],
  ['dentist postponed by a week', '01-19T15:00'],
  ['move the dentist back 2 days', '01-14T15:00'],
  ['dentist starts at 4 not 3', '01-12T16:00'],
  ['dentist -> Monday 4pm', '01-11T16:00'],
  ['dentist Monday 4pm instead', '01-11T16:00'],
  ['DENTSIT MOVED TO MONDAY', '01-11T15:00'],
])('"%s" replaces the old alarm', async (text, expected) => {
  expect((await applyOnlyOption(text)).isTextStored).toBe(true);
  expect(await listAlarmTimes('Dentist')).toEqual([expected]);
});

test.each([
  ['swimming is cancelled', ['01-16T09:00', '01-23T09:00']],
  ['no swimming next week', ['01-09T09:00', '01-23T09:00']],
  ['swimming’s off on the 23rd', ['01-09T09:00', '01-16T09:00']],
  ['swimming moved to Sunday', ['01-10T09:00', '01-16T09:00', '01-23T09:00']],
  ['swimming at 10 this week', ['01-09T10:00', '01-16T09:00', '01-23T09:00']],
  ['we’re not going swimming next week', ['01-09T09:00', '01-23T09:00']],
  ['swimming postponed', ['01-16T09:00', '01-23T09:00']],
  ['swimming cancled', ['01-16T09:00', '01-23T09:00']],
  ['no more swimming', []],
  ['Leo has quit swimming', []],
])('"%s" changes the right occurrences of a repeat', async (text, expected) => {
  await applyOnlyOption(text);
  expect(await listAlarmTimes('Swimming')).toEqual(expected);
});

test.each([
  ['got the milk', ['Milk']],
  ['I’ve bought eggs, milk and bread today', ['6 eggs', 'Bread', 'Milk']],
  ['called the plumber', ['Call the plumber']],
  ['got 2 pints of milk', ['Milk']],
  ['got eggs but no milk and bread', ['6 eggs']],
  ['spoke to the plumber', ['Call the plumber']],
  ['finished the tax return', ['Tax return']],
  ['rang the plumber', ['Call the plumber']],
  ['cancelled the gym', ['Cancel the gym']],
  ['tax return is done', ['Tax return']],
])('"%s" ticks its items', async (text, expected) => {
  await applyOnlyOption(text);
  const { rows } = await app.services.items.listCompletedItems();
  expect(rows.map((item) => item.text).sort()).toEqual(expected);
});

test('one purchase ticks the product in every quantity', async () => {
  await app.addOrganisedMemory({ items: [buildItem('2 pints of milk', { kind: 'buy' })] });
  await applyOnlyOption('got the milk');
  const { rows } = await app.services.items.listCompletedItems();
  expect(rows.map((item) => item.text).sort()).toEqual(['2 pints of milk', 'Milk']);
});

test.each(['don’t need the eggs any more', 'take eggs off the list'])(
  '"%s" removes the item',
  async (text) => {
    await applyOnlyOption(text);
    const { aisles, basket } = await app.services.shopping.getList();
    const rows = [...aisles.flatMap((aisle) => aisle.rows), ...basket];
    expect(rows.map((row) => row.name).sort()).toEqual(['Bread', 'Milk', 'Oat milk']);
  },
);

test('"moved forward" offers both directions', async () => {
  const { options } = await app.services.corrections.proposeCorrection(
    'dentist moved forward a day',
  );
  expect(options.map(([change]) => change.fireAt.slice(5, 10))).toEqual(['01-11', '01-13']);
});

test('moves the due date of an item that has no reminder', async () => {
  await applyOnlyOption('tax return postponed until 31 January');
  const { rows } = await app.services.items.listOpenItems();
  expect(rows.find((item) => item.text === 'Tax return').dueDate).toBe('2027-01-31');
});

test.each([
  'buy milk',
  'need milk',
  'got no milk',
  'used the eggs',
  'finished the milk',
  'bread is finished',
  'got the milk wrong again',
  'got everything but the milk',
  'got to buy milk',
  'don’t need much milk',
  'dentist says come back 2 weeks later',
  'stop by the dentist',
  'not going to cancel the dentist',
  'dentist not Tuesday',
  'paid the plumber',
  'dentist Friday 2pm',
  'is swimming cancelled?',
  'swimming is not cancelled',
  'ask if the dentist moved to Monday',
  'dentist might be moved to Monday',
  'haircut moved to Monday',
  'no swimming goggles in the bag',
  'no dentist',
])('"%s" offers nothing', async (text) => {
  expect(await app.services.corrections.proposeCorrection(text)).toBeNull();
});

test('several matches give a choice, which a name settles', async () => {
  await app.addOrganisedMemory({
    reminders: [buildProposedReminder('Ida’s swimming', '2027-01-13T17:00')],
  });
  const { proposeCorrection } = app.services.corrections;
  expect((await proposeCorrection('swimming is cancelled')).options).toHaveLength(2);
  expect((await proposeCorrection("Ida's swimming is cancelled")).options).toMatchObject([
    [{ listed: { reminder: { label: 'Ida’s swimming' } } }],
  ]);
});

test.each([
  ['quiz moved to 8', ['2027-01-26T20:00:00.000Z']],
  ['quiz moved to 8am', ['2027-01-26T08:00:00.000Z']],
  ['quiz moved to Friday', ['2027-01-29T19:00:00.000Z', '2027-01-08T19:00:00.000Z']],
])('"%s" is read beside the time of an evening that is weeks away', async (text, expected) => {
  await app.addOrganisedMemory({ reminders: [buildProposedReminder('Quiz', '2027-01-26T19:00')] });
  const { options } = await app.services.corrections.proposeCorrection(text);
  expect(options.map(([change]) => change.fireAt)).toEqual(expected);
});

test('a reminder without an item is marked as done', async () => {
  await app.addOrganisedMemory({
    title: 'Bins',
    reminders: [buildProposedReminder('Bins out', '2027-01-07T19:00')],
  });
  await applyOnlyOption('put the bins out');
  expect(await listAlarmTimes('Bins')).toEqual([]);
});

test('a proposal changes nothing', async () => {
  await app.services.corrections.proposeCorrection('dentist moved to Monday 4pm');
  expect(await listAlarmTimes('Dentist')).toEqual(['01-12T15:00']);
});

test('the memory keeps the words and leads with the new time', async () => {
  await applyOnlyOption('dentist moved to Monday 4pm');
  const { memory } = await app.getRecord(dentist.memory.id);
  expect(memory.title).toBe('Dentist');
  expect(memory.summary).toMatch(/^Dentist moved to Mon,? 11 Jan, 16:00\. Before that: Check-up/);
  expect(memory.rawText).toMatch(/^Dentist Tuesday 3pm\n.*dentist moved to Monday 4pm$/);
});

test.each([
  ['dentist moved to Monday 4pm', { type: 'next', instant: '2027-01-11T16:00:00.000Z' }],
  ['dentist is cancelled', { type: 'cancelled' }],
])('Ask reflects "%s"', async (text, expected) => {
  await applyOnlyOption(text);
  const { fact, sources } = await askOnDevice(app, 'when is the dentist?');
  expect(fact).toMatchObject(expected);
  expect(sources[0].correction).toContain(text);
});

test('Undo restores the text and the alarm', async () => {
  const { undo } = await applyOnlyOption('dentist moved to Monday 4pm');
  await undo();
  expect((await app.getRecord(dentist.memory.id)).memory).toEqual(dentist.memory);
  expect(await listAlarmTimes('Dentist')).toEqual(['01-12T15:00']);
});

test.each([
  'dentist moved to Monday 4pm. Buy stamps',
  'dentist moved to Monday 4pm, bring the forms',
  'swimming is cancelled, ask about a refund',
  'dentist is Monday not Tuesday, bring the forms',
  'got the milk but the bread was stale',
  'got the milk and a lovely card for Sam',
])('"%s" holds more than the correction', async (text) => {
  expect((await applyOnlyOption(text)).isTextStored).toBe(false);
});

test('words that do not fit in the memory are reported as not stored', async () => {
  await app.services.memories.updateMemory(dentist.memory.id, { rawText: 'x'.repeat(5000) });
  expect((await applyOnlyOption('dentist is cancelled')).isTextStored).toBe(false);
});

describe('a correction that is kept from the AI', () => {
  beforeEach(async () => {
    const { drafts } = app.services;
    await drafts.storeDraft({ ...drafts.createDraft('dentist moved to Monday'), keptFromAi: true });
    await applyOnlyOption('dentist moved to Monday');
  });

  test('does not join a memory that can be sent', async () => {
    expect((await app.getRecord(dentist.memory.id)).memory.rawText).toBe(dentist.memory.rawText);
  });

  test('marks the old time as outdated without stating the new one', async () => {
    expect((await app.getRecord(dentist.memory.id)).memory).toMatchObject({
      title: 'Dentist',
      summary: `This has since changed. Before that: ${dentist.memory.summary}`,
    });
  });
});
