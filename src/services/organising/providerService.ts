import isDeepEqual from 'fast-deep-equal';
import { getAiAvailability } from '../../rules/organising/availability';
import { getNextProviderStatus, UNTESTED_STATUS } from '../../rules/organising/failurePolicy';
import {
  assertNoInputErrors,
  findProviderInputErrors,
  maskKey,
  validateProviderAddress,
} from '../../rules/organising/providerInput';
import { buildSampleRequest } from '../../rules/organising/requests';
import type { AiAvailability, AskReply, AskRequest, ProviderInput } from '../../types/ai';
import { AiError } from '../../types/aiError';
import type { TestResult } from '../../types/aiError';
import { ignoreRejection } from '../../utils/async';
import type { ServiceContext } from '../context';
import { countReleasableJobs, withholdJobs } from '../storage/aiJobs';
import { selectSettings, writeSettings } from '../storage/settings';
import type { AiQueue } from './aiQueue';
import type { ConnectionStore } from './connectionStore';
import { commitProviderStatus } from './providerStatus';
import { settleRequest } from './settleRequest';

interface Dependencies extends ServiceContext {
  aiQueue: AiQueue;
  connectionStore: ConnectionStore;
}

interface SaveOptions extends ProviderInput {
  /** Whether the unsorted notes that are waiting for a key are sent too. */
  sendsWaitingNotes: boolean;
  /** The result of testing these same values before they were saved. */
  testResult?: TestResult | null;
}

export function createProviderService(dependencies: Dependencies) {
  const { aiConnector, aiQueue, clock, connectionStore, database, lifecycle, network } =
    dependencies;

  async function getAvailability(): Promise<AiAvailability> {
    return getAiAvailability(await database.read(selectSettings), await network.isOnline());
  }

  /** Validates `input`. An empty key becomes the saved key only if the origin is the same. */
  async function resolveInput(input: ProviderInput, { requiresModel = true } = {}) {
    const saved = await connectionStore.loadConnection();
    const savedOrigin = saved && validateProviderAddress(saved.connection.address).origin;
    const errors = findProviderInputErrors(input, savedOrigin);
    assertNoInputErrors(requiresModel ? errors : { ...errors, model: undefined });

    const { address, origin } = validateProviderAddress(input.address);
    const savedKey = saved && origin === savedOrigin ? saved.connection.key : null;
    const connection = { address, model: input.model.trim(), key: input.key.trim() || savedKey };
    return { connection, saved };
  }

  /** Stores the provider and resumes the queue. It does not wait for any request. */
  async function saveProvider({ sendsWaitingNotes, testResult, ...input }: SaveOptions) {
    const { connection } = await resolveInput(input);
    const status = testResult
      ? getNextProviderStatus(UNTESTED_STATUS, testResult.errorCode)
      : UNTESTED_STATUS;
    await connectionStore.saveConnection(connection, async (transaction) => {
      await writeSettings(transaction, status);
      await withholdJobs(transaction, sendsWaitingNotes ? 'sortedOnDevice' : 'all');
    });
    ignoreRejection(aiQueue.runPendingJobsNow());
  }

  /** Organises a sample sentence. The stored status changes only if `input` is what is saved. */
  async function testProvider(input: ProviderInput): Promise<TestResult> {
    const { connection, saved } = await resolveInput(input);
    const request = buildSampleRequest(clock.getCurrentTime());
    const { error } = await settleRequest(aiConnector.createClient(connection).organise(request));
    const errorCode = error?.code ?? null;
    if (saved && isDeepEqual(connection, saved.connection)) {
      await commitProviderStatus(database, { saved, errorCode });
      if (!error) ignoreRejection(aiQueue.runPendingJobsNow());
    }
    return { errorCode };
  }

  async function listModels(input: ProviderInput) {
    const { connection } = await resolveInput(input, { requiresModel: false });
    return settleRequest(aiConnector.listModels(connection));
  }

  /** Rejects with an `AiError`, which is `unreachable` when nothing could be sent. */
  async function ask(request: AskRequest, signal?: AbortSignal): Promise<AskReply> {
    const saved = await connectionStore.loadConnection().catch(() => null);
    if (!saved || (await getAvailability()) !== 'ready') throw new AiError('unreachable');

    const client = aiConnector.createClient(saved.connection);
    const result = await settleRequest(client.ask(request, signal));
    // The caller needs the request's result even when the status cannot be stored.
    await commitProviderStatus(database, { saved, errorCode: result.error?.code ?? null }).catch(
      () => undefined,
    );
    if (result.error) throw result.error;
    return result.reply;
  }

  /** Returns null when no key is saved. */
  async function getMaskedKey(): Promise<string | null> {
    const key = (await connectionStore.loadConnection())?.connection.key;
    return key ? maskKey(key) : null;
  }

  return {
    defaults: aiConnector.defaults,
    getAvailability,
    getMaskedKey,
    countWaitingNotes: () => database.read(countReleasableJobs),
    saveProvider,
    removeKey: connectionStore.removeKey,
    testProvider,
    listModels,
    ask,
    startBackgroundWork() {
      const reconcileStores = () => ignoreRejection(connectionStore.loadConnection());
      reconcileStores();
      return lifecycle.subscribeToForeground(reconcileStores);
    },
  };
}
