import { createAiConnector } from '../../src/services/ai/connector';
import type { Ports } from '../../src/services/ports';
import type { Instant } from '../../src/types/time';
import { createClockStandIn } from '../standIns/clock';
import { createDatabaseFileStandIn } from '../standIns/databaseFile';
import {
  createNotificationDriverStandIn,
  createNotificationState,
} from '../standIns/notificationDriver';
import { createFilePickerStandIn, createShareSheetStandIn } from '../standIns/sharing';
import { createSpeechRecogniserStandIn } from '../standIns/speechRecogniser';
import { createKeyValueStoreStandIn, createSecretStoreStandIn } from '../standIns/stores';
import {
  createLifecycleStandIn,
  createNetworkStandIn,
  createSystemSettingsStandIn,
  systemUiStandIn,
} from '../standIns/system';
import { createIdGenerator, TEST_TIME } from './builders';

interface TestDeviceOptions {
  now?: Instant;
  timeZone?: string;
  languageTag?: string;
  databaseBytes?: Uint8Array;
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Every port as a stand-in with its controls, except for the real AI client and real SQLite. */
export function createTestDevice(options: TestDeviceOptions = {}) {
  const { now = TEST_TIME.now, timeZone = TEST_TIME.timeZone, languageTag = 'en-GB' } = options;
  const clock = createClockStandIn({ now, timeZone });
  const locale = { languageTag, uses24HourClock: true, firstWeekday: 1 };
  return {
    aiConnector: createAiConnector({ fetch, clock }),
    clock,
    databaseFile: createDatabaseFileStandIn(options.databaseBytes),
    filePicker: createFilePickerStandIn(),
    generateId: createIdGenerator(),
    keyValueStore: createKeyValueStoreStandIn(),
    lifecycle: createLifecycleStandIn(),
    network: createNetworkStandIn(),
    notificationDriver: createNotificationDriverStandIn(clock, createNotificationState('granted')),
    secretStore: createSecretStoreStandIn(),
    shareSheet: createShareSheetStandIn(),
    speechRecogniser: createSpeechRecogniserStandIn(),
    systemSettings: createSystemSettingsStandIn(locale),
    systemUi: systemUiStandIn,
  } satisfies Ports;
}
