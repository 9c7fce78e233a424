// Runs Ask without AI on JSON Lines. docs/ask.md describes the format.
import { toInstant } from '../src/rules/time/zones';
import type { LocalDateTime } from '../src/types/time';
import { startTestApp } from '../test/support/testApp';
import { createTestDevice } from '../test/support/testDevice';
import { mapJsonLines } from './jsonLines';

interface Household {
  now: LocalDateTime;
  locale: string;
  notes: { id: string; text: string; at: LocalDateTime }[];
  questions: string[];
}

const TIME_ZONE = 'UTC';

async function answerQuestions({ now, locale, notes, questions }: Household): Promise<string[][]> {
  const device = createTestDevice({
    now: toInstant(now, TIME_ZONE),
    timeZone: TIME_ZONE,
    languageTag: locale,
  });
  const app = await startTestApp(device);
  const { ask, notifications, settings } = app.services;
  await settings.updateSettings({ isDeviceSortingEnabled: true });
  for (const { id, text, at } of notes) {
    device.clock.advanceTo(toInstant(at, TIME_ZONE));
    await app.saveThought(text, { memoryId: id });
  }
  device.clock.advanceTo(toInstant(now, TIME_ZONE));
  await notifications.reconcileSchedule();

  const rankings: string[][] = [];
  for (const question of questions) {
    const { plan } = await ask.prepareAnswer(question);
    const { sources } = await ask.loadDeviceAnswer(plan);
    rankings.push(sources.map((source) => source.id));
  }
  await app.kill();
  return rankings;
}

void mapJsonLines(answerQuestions);
