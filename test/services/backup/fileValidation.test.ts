import { MAX_BACKUP_BYTES } from '../../../src/rules/backup/format';
import {
  checkText,
  createBackupFile,
  exportText,
  listAllRecords,
  listPortableRecords,
  restoreText,
} from '../../support/backup';
import { COURSE_NOTE, DENTIST_NOTE } from '../../support/backupHousehold';
import { startTestApp } from '../../support/testApp';

let app;
let originalText;
let expectedRecords;

beforeAll(async () => {
  const source = await startTestApp();
  await source.addOrganisedMemory({ ...DENTIST_NOTE, rawText: 'Caffè "doppio"\n护照 👨‍👩‍👧 \\n' });
  await source.addOrganisedMemory(COURSE_NOTE);
  originalText = await exportText(source);
  expectedRecords = await listPortableRecords(source);
});
beforeEach(async () => {
  app = await startTestApp();
});

function editDocument(edit) {
  const document = JSON.parse(originalText);
  edit(document);
  return JSON.stringify(document);
}

function reverseKeys(text) {
  return JSON.stringify(JSON.parse(text), (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value,
  );
}

test.each([
  ['a byte-order mark', (text) => `\uFEFF${text}`],
  ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['blank lines around it', (text) => `\n\n${text}\n\n`],
  ['no spacing', (text) => JSON.stringify(JSON.parse(text))],
  ['tab indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ['two memories on one line', (text) => text.replace(',\n    {', ',{')],
  ['an item on its own line', (text) => text.replace(/"items":\[(\{.*?\})\]/, '"items":[\n$1\n]')],
  ['reversed keys', reverseKeys],
  ['escaped characters', (text) => text.replace('è', '\\u00e8')],
  ['unknown fields', (text) => text.replaceAll('{', '{"comment":[1],')],
  ['instants with an offset', (text) => text.replaceAll('T10:00:00.000Z', 'T11:00:00+01:00')],
])('a file with %s restores the same', async (_name, transform) => {
  await restoreText(app, transform(originalText));

  expect(await listPortableRecords(app)).toEqual(expectedRecords);
});

test.each([
  ['an empty file', 'emptyFile', () => ''],
  ['plain text', 'foreignFile', () => 'milk, eggs'],
  ['a JSON array', 'foreignFile', () => '[{"title":"milk"}]'],
  ['the JSON of another app', 'foreignFile', () => '{"version":7,"memories":[{"a":1}]}'],
  ['a deeply nested document', 'foreignFile', () => `{"a":${'['.repeat(500_000)}`],
  ['half a file', 'truncatedFile', (text) => text.slice(0, text.length / 2)],
  ['a file without its last brace', 'truncatedFile', (text) => text.trimEnd().slice(0, -1)],
  ['a file with a missing comma', 'malformedFile', (text) => text.replace(',"title"', '"title"')],
  [
    'a missing comma between memories',
    'malformedFile',
    (text) => text.replace(']},\n    {', ']}\n    {'),
  ],
  ['two files joined', 'malformedFile', (text) => text + text],
])('%s is refused as %s and changes nothing', async (_name, code, transform) => {
  await expect(restoreText(app, transform(originalText))).rejects.toMatchObject({ code });

  expect(await listAllRecords(app)).toEqual([]);
});

test.each([
  ['first', (text) => text],
  ['last', reverseKeys],
])('a newer file whose version comes %s is refused as newer', async (_name, transform) => {
  const text = editDocument((document) => {
    document.version = 2;
    document.memories[0].category = 'travel';
  });

  await expect(checkText(app, transform(text))).rejects.toMatchObject({ code: 'newerFile' });
});

test('an oversized file is refused without being read', async () => {
  const file = { name: 'video.json', byteCount: MAX_BACKUP_BYTES + 1, readText: jest.fn() };

  const result = app.services.restore.checkFile(file);

  await expect(result).rejects.toMatchObject({ code: 'oversizedFile' });
  expect(file.readText).not.toHaveBeenCalled();
});

test('a large foreign document is refused before half of it is read', async () => {
  const file = createBackupFile(JSON.stringify({ rows: Array(3000).fill('x'.repeat(1000)) }));
  const onProgress = jest.fn();

  const result = app.services.restore.checkFile(file, { onProgress });

  await expect(result).rejects.toMatchObject({ code: 'foreignFile' });
  expect(onProgress.mock.lastCall[0]).toBeLessThan(0.5);
});

test('a file that the system cannot read is refused as unreadable', async () => {
  const file = { name: 'a.json', byteCount: 9, readText: () => Promise.reject(new Error('EIO')) };

  const result = app.services.restore.checkFile(file);

  await expect(result).rejects.toMatchObject({ code: 'unreadableFile' });
});

test.each([
  [
    'a missing list of memories',
    (document) => delete document.memories,
    { code: 'invalidHeader', location: { fieldPath: 'memories' } },
  ],
  [
    'an impossible date',
    ({ memories }) => (memories[0].items[0].dueDate = '2027-02-30'),
    { code: 'invalidMemory', location: { memoryNumber: 1, fieldPath: 'items.0.dueDate' } },
  ],
  [
    'an overlong title',
    ({ memories }) => (memories[1].title = 'x'.repeat(81)),
    { code: 'invalidMemory', location: { memoryNumber: 2, fieldPath: 'title' } },
  ],
  [
    'a repeat that never occurs',
    ({ memories }) => (memories[1].reminders[0].repeat.rule = 'FREQ=DAILY;UNTIL=20200101'),
    { code: 'invalidRepeat', location: { memoryNumber: 2 } },
  ],
  [
    'a repeated memory',
    ({ memories }) => memories.push(memories[0]),
    { code: 'duplicateId', location: { memoryNumber: 3 } },
  ],
  [
    'an item in two memories',
    ({ memories }) => (memories[1].items = memories[0].items),
    { code: 'duplicateId', location: { memoryNumber: 2 } },
  ],
])('%s is refused with its location', async (_name, edit, expectedError) => {
  await expect(checkText(app, editDocument(edit))).rejects.toMatchObject(expectedError);
});

test('an item whose id belongs to another memory on the phone is refused', async () => {
  await restoreText(app, originalText);
  const text = editDocument(({ memories }) => (memories[0].id = 'another-memory'));

  await expect(checkText(app, text)).rejects.toMatchObject({ code: 'conflictingId' });
});

test('a reminder whose item is not in the file is restored without the link', async () => {
  const text = editDocument(({ memories }) => (memories[0].reminders[0].itemId = 'absent'));

  await restoreText(app, text);

  expect((await listAllRecords(app))[0].reminders).toMatchObject([{ itemId: null }]);
});

test('a time zone that the phone does not know becomes its own', async () => {
  const text = editDocument(({ memories }) => (memories[0].capturedTimeZone = 'Europe/Atlantis'));

  await restoreText(app, text);

  expect((await listAllRecords(app))[0].memory.capturedTimeZone).toBe('Europe/London');
});
