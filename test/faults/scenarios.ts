import { exportText, restoreText } from '../support/backup';
import { DENTIST_NOTE } from '../support/backupHousehold';
import { buildItem, buildNote, buildProposedReminder } from '../support/builders';
import { startTestApp } from '../support/testApp';
import type { TestApp } from '../support/testApp';

/** A user's action. It is acknowledged once it resolves. */
type Step = (app: TestApp) => Promise<unknown>;

interface Scenario {
  name: string;
  /** Adds to a phone that has a provider and the dentist's memory. Returns the steps to interrupt. */
  prepareSteps: (app: TestApp, dentistId: string) => Promise<Step[]>;
  /** Part of the state after the last step. */
  expectedState: object;
}

const DENTIST_TIME = '2027-01-12T15:00:00.000Z';
const VET_TIME = '2027-01-20T11:00:00.000Z';

export const AI_REPLY = buildNote({
  title: 'Vet',
  items: [buildItem('Find the referral letter'), buildItem('Fetch the carrier')],
  reminders: [buildProposedReminder('Vet', '2027-01-20T11:00')],
});

const runAiJobs: Step = (app) => {
  app.device.network.setOnline(true);
  return app.services.aiQueue.runPendingJobsNow();
};

async function storeDraft({ services }: TestApp, text: string) {
  const draft = services.drafts.createDraft(text);
  await services.drafts.storeDraft(draft);
  return draft;
}

/** Returns an export with a new memory, a newer copy of the dentist's, and a changed setting. */
async function buildNewerExport(app: TestApp, dentistId: string) {
  const otherApp = await startTestApp();
  await restoreText(otherApp, await exportText(app));
  otherApp.device.clock.advanceBy(1);
  const { reminders } = await otherApp.getRecord(dentistId);
  await otherApp.services.reminders.deleteReminder(reminders[0]);
  await otherApp.addOrganisedMemory(AI_REPLY);
  await otherApp.services.settings.updateSettings({ snoozeMinutes: 30 });
  return exportText(otherApp);
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'saving',
    async prepareSteps(app) {
      const draft = await storeDraft(app, 'a new thought');
      return [({ services }) => services.capture.saveDraft(draft)];
    },
    expectedState: {
      memories: [{ title: DENTIST_NOTE.title }, { title: 'a new thought', aiStatus: 'pending' }],
      jobCount: 1,
      draftText: '',
    },
  },
  {
    name: 'applying an AI result',
    async prepareSteps(app) {
      await app.saveThought('take the cat to the vet');
      return [runAiJobs];
    },
    expectedState: {
      memories: [{ title: DENTIST_NOTE.title }, { title: 'Vet', aiStatus: 'done' }],
      jobCount: 0,
      notificationTimes: [DENTIST_TIME, VET_TIME],
    },
  },
  {
    name: 'reprocessing',
    async prepareSteps(app, dentistId) {
      await app.services.items.setItemDone((await app.getRecord(dentistId)).items[0], true);
      return [({ services }) => services.aiQueue.reprocessMemory(dentistId), runAiJobs];
    },
    expectedState: {
      memories: [{ title: 'Vet', items: [{ done: true }, { done: false }] }],
      notificationTimes: [VET_TIME],
    },
  },
  {
    name: 'deleting',
    prepareSteps: async (_app, dentistId) => [
      ({ services }) => services.memories.deleteMemory(dentistId),
    ],
    expectedState: { memories: [], notificationTimes: [] },
  },
  {
    name: 'deleting all data',
    async prepareSteps(app) {
      await storeDraft(app, 'half a thought');
      return [({ services }) => services.deletion.deleteAllData()];
    },
    expectedState: { memories: [], notificationTimes: [], draftText: '', secret: null },
  },
  {
    name: 'restoring',
    async prepareSteps(app, dentistId) {
      const text = await buildNewerExport(app, dentistId);
      return [(targetApp) => restoreText(targetApp, text)];
    },
    expectedState: {
      memories: [{ title: DENTIST_NOTE.title, reminders: [] }, { title: 'Vet' }],
      settings: { snoozeMinutes: 30 },
      notificationTimes: [VET_TIME],
    },
  },
];
