import pLimit from 'p-limit';
import { buildAskRequest } from '../../rules/answers/buildAskRequest';
import { buildIntroQuestion, listBriefingMemoryIds } from '../../rules/briefing/briefingContent';
import type { Briefing } from '../../types/briefing';
import type { LocalDate } from '../../types/time';
import { ignoreRejection } from '../../utils/async';
import type { ServiceContext } from '../context';
import type { createProviderService } from '../organising/providerService';
import { selectCondensedRecords } from '../storage/records';
import { selectSettings } from '../storage/settings';

interface Dependencies extends ServiceContext {
  provider: ReturnType<typeof createProviderService>;
}

interface CachedIntro {
  date: LocalDate;
  /** Null when the day's request failed, or a memory that it describes was deleted. */
  text: string | null;
  memoryIds: string[];
}

const INTRO_KEY = 'briefingIntro';

export function createBriefingIntroService(dependencies: Dependencies) {
  const { database, i18n, keyValueStore, provider } = dependencies;
  const runExclusively = pLimit(1);

  async function readCache(): Promise<CachedIntro | null> {
    return JSON.parse((await keyValueStore.getItem(INTRO_KEY)) ?? 'null') as CachedIntro | null;
  }

  function writeCache(intro: CachedIntro): Promise<void> {
    return keyValueStore.setItem(INTRO_KEY, JSON.stringify(intro));
  }

  function readRecords(memoryIds: string[]) {
    return database.read((connection) => selectCondensedRecords(connection, memoryIds));
  }

  async function requestIntro(briefing: Briefing): Promise<string | null> {
    const records = await readRecords(listBriefingMemoryIds(briefing));
    const request = buildAskRequest(
      buildIntroQuestion(briefing, i18n.language),
      records.filter(({ memory }) => !memory.isSentOnRequestOnly),
    );
    if (request.memories.length === 0) return null;

    const { date } = briefing;
    await writeCache({ date, text: null, memoryIds: [] });
    const { answer } = await provider.ask(request);
    const memoryIds = request.memories.map(({ id }) => id);
    // A memory can be deleted while the request is in flight.
    if ((await readRecords(memoryIds)).length < memoryIds.length) return null;
    await writeCache({ date, text: answer, memoryIds });
    return answer;
  }

  async function loadIntro(briefing: Briefing): Promise<string | null> {
    const { aiEnabled, isBriefingIntroEnabled } = await database.read(selectSettings);
    if (!aiEnabled || !isBriefingIntroEnabled) return null;
    const cachedIntro = await readCache();
    if (cachedIntro?.date === briefing.date) return cachedIntro.text;
    return (await provider.getAvailability()) === 'ready' ? requestIntro(briefing) : null;
  }

  async function eraseDeletedText(changedIds: string[]) {
    const cachedIntro = await readCache();
    if (!cachedIntro?.memoryIds.some((id) => changedIds.includes(id))) return;
    const remainingRecords = await readRecords(cachedIntro.memoryIds);
    if (remainingRecords.length === 0) return keyValueStore.removeItem(INTRO_KEY);
    if (remainingRecords.length < cachedIntro.memoryIds.length) {
      await writeCache({ date: cachedIntro.date, text: null, memoryIds: [] });
    }
  }

  return {
    /** Sends at most one request a day. The intro is optional, so any failure resolves to null. */
    getIntro: (briefing: Briefing) => runExclusively(loadIntro, briefing).catch(() => null),
    startBackgroundWork: () =>
      database.subscribeToCommits(({ memoryIds }) => {
        if (memoryIds.length > 0) ignoreRejection(runExclusively(eraseDeletedText, memoryIds));
      }),
  };
}
