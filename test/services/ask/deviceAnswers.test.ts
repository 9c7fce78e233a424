import { DAY_MS } from '../../../src/constants/durations';
import { buildItem, buildProposedReminder, TEST_TIME } from '../../support/builders';
import { askOnDevice, findSourceIds, setUpApp } from './support';

let app;
setUpApp((startedApp) => (app = startedApp));

const WEEKLY = { rule: 'FREQ=WEEKLY;BYDAY=SA', timesOfDay: [], fromCompletion: false };

async function addHousehold() {
  await app.saveThought('The passports are in the desk');
  await app.addOrganisedMemory({
    title: 'Party',
    items: [
      buildItem('Candles', { kind: 'buy' }),
      buildItem('Send invitations', { dueDate: '2027-01-06' }),
    ],
    reminders: [buildProposedReminder('Party', '2027-01-10T14:00')],
  });
  await app.addOrganisedMemory({ title: 'Errands', items: [buildItem('Milk', { kind: 'buy' })] });
  const swimming = await app.addOrganisedMemory({
    title: 'Swimming',
    reminders: [buildProposedReminder('Swimming', '2027-01-09T09:00', { repeat: WEEKLY })],
  });
  const filter = await app.addOrganisedMemory({
    title: 'Hood',
    category: 'home',
    items: [buildItem('Change the filter', { dueDate: '2027-01-08' })],
  });
  return { swimming, filter };
}

async function listEntryLabels(question) {
  const { list } = await askOnDevice(app, question);
  return [
    ...list.occurrences.map(({ reminder }) => reminder.label),
    ...list.items.map((item) => item.text),
  ].sort();
}

test.each([
  ['What’s on this weekend?', ['Party', 'Swimming']],
  ['what are our weekend plans', ['Party', 'Swimming']],
  ['anything thrilling tomorrow', ['Change the filter']],
  ['what is on today', []],
  ['is there swimming next week?', ['Swimming']],
  ['Che impegni ho domenica?', ['Party']],
  ['What groceries do I need?', ['Candles', 'Milk']],
  ['what do I need to buy for the party', ['Candles']],
  ['what is outstanding?', ['Change the filter', 'Send invitations']],
  ['how busy is the weekend', ['Party', 'Swimming']],
  ['anything between 10 and 12 January', ['Party']],
  ['anything between January 10 and 12', ['Party']],
  ['what’s on the list', ['Candles', 'Milk']],
  ['what am I forgetting', ['Change the filter', 'Send invitations']],
  ['do we need anything', ['Candles', 'Milk']],
  ['what have I got on', ['Change the filter', 'Party', 'Swimming']],
  ['what’s late', ['Send invitations']],
  ['what’s left this week', ['Change the filter', 'Party', 'Swimming']],
  ['WHAT IS OVERDUE', ['Send invitations']],
  ['which chores need doing', ['Change the filter']],
])('lists the entries for "%s"', async (question, expected) => {
  await addHousehold();
  expect(await listEntryLabels(question)).toEqual(expected);
});

test('a ticked item stays in the answer that listed it', async () => {
  const { filter } = await addHousehold();
  const { plan } = await app.services.ask.prepareAnswer('any chores?');
  await app.services.items.setItemDone(filter.items[0], true);
  const { list } = await app.services.ask.loadDeviceAnswer(plan);
  expect(list.items).toMatchObject([{ text: 'Change the filter', done: true }]);
});

test('"last done" gives the time of the tick', async () => {
  const { filter } = await addHousehold();
  await app.services.items.setItemDone(filter.items[0], true);
  app.device.clock.advanceBy(DAY_MS);
  const { fact } = await askOnDevice(app, 'when did I last change the filter?');
  expect(fact).toEqual({ type: 'done', label: 'Change the filter', instant: TEST_TIME.now });
});

test('"last done" gives the time at which a repeat was marked as done', async () => {
  await addHousehold();
  app.device.clock.advanceTo('2027-01-09T09:30:00.000Z');
  const [missed] = await app.services.reminders.listMissedOccurrences();
  await app.services.reminders.completeOccurrence(missed);
  const { fact } = await askOnDevice(app, 'when did we last go swimming');
  expect(fact).toMatchObject({ type: 'done', instant: '2027-01-09T09:30:00.000Z' });
});

test('an open task is not reported as done', async () => {
  await addHousehold();
  expect((await askOnDevice(app, 'when did I last change the filter?')).fact).toBeNull();
});

test('a later purchase does not hide the note that an object was changed', async () => {
  await app.saveThought('changed the filter');
  app.device.clock.advanceBy(DAY_MS);
  const { items } = await app.addOrganisedMemory({ items: [buildItem('Filter', { kind: 'buy' })] });
  await app.services.items.setItemDone(items[0], true);
  expect((await askOnDevice(app, 'when did I last change the filter?')).fact.type).toBe('quote');
  expect((await askOnDevice(app, 'when did I last buy a filter?')).fact.type).toBe('bought');
});

test.each([
  ['when is swimming?', { type: 'next', label: 'Swimming', instant: '2027-01-09T09:00:00.000Z' }],
  ['when is the filter due?', { type: 'due', label: 'Change the filter', date: '2027-01-08' }],
])('"%s" gives the next time', async (question, expected) => {
  await addHousehold();
  expect((await askOnDevice(app, question)).fact).toEqual(expected);
});

test('"where" quotes the newest note that names a place', async () => {
  await app.saveThought('The passports are in the desk');
  app.device.clock.advanceBy(DAY_MS);
  await app.saveThought('Tidied up. Passports are now in the blue box.');
  app.device.clock.advanceBy(DAY_MS);
  await app.saveThought('renew the passports in March');
  const { fact } = await askOnDevice(app, 'where did we put the passports?');
  expect(fact).toEqual({
    type: 'quote',
    text: 'Passports are now in the blue box.',
    date: '2027-01-08',
  });
});

test.each([
  ['What groceries do I need?', 'buy milk and eggs'],
  ['what is on on Tuesday?', 'dentist 12 January 3pm'],
])('"%s" finds an unsorted note that shares no word with it', async (question, note) => {
  const id = await app.saveThought(note);
  await app.saveThought('the spare key is with Sam');
  expect(await findSourceIds(app, question)).toEqual([id]);
});

test.each([
  ['what does Ida want for Christmas?', 'Ida wants a kite for Christmas'],
  ['groceries', 'groceries cost more this year'],
])('"%s" is a search and not a list', async (question, note) => {
  const { memory } = await app.addOrganisedMemory({ title: note });
  expect(await findSourceIds(app, question)).toEqual([memory.id]);
});

test.each(['en', 'it'])('every suggested question has an answer in "%s"', async (language) => {
  const { filter } = await addHousehold();
  await app.services.items.setItemDone(filter.items[0], true);
  const t = app.services.i18n.getFixedT(language);
  const suggestions = await app.services.ask.listSuggestedQuestions();
  expect(suggestions).toHaveLength(6);
  for (const { type, ...values } of suggestions) {
    const question = t(`ask.suggestions.${type}`, values);
    expect([question, await findSourceIds(app, question)]).not.toEqual([question, []]);
  }
});

test('refuses a question of more than 500 characters', async () => {
  await expect(app.services.ask.prepareAnswer('a'.repeat(501))).rejects.toMatchObject({
    code: 'textTooLong',
  });
});
