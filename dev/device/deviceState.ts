import type { NotificationResponse } from '../../src/types/notification';
import type { SpeechSupport } from '../../src/types/speech';
import { createEmitter } from '../../src/utils/emitter';
import type { AiBehaviour } from '../../test/standIns/aiProviderResponses';
import { readStoredState, writeStoredState } from './localStore';

/** A condition of the database file. It takes effect when the file is next opened. */
export type DatabaseFault = 'damaged' | 'newerVersion' | 'unmigratable';

export type SystemPage = 'app' | 'exactAlarms';

/** The state that a phone's operating system keeps while the app is closed. */
interface DeviceState {
  secret: string | null;
  isOffline: boolean;
  aiBehaviour: AiBehaviour;
  isMicrophonePermitted: boolean;
  speechSupport: SpeechSupport;
  /** What the microphone hears each time it starts; empty means silence. */
  dictationPhrase: string;
  /** The notification response with which the next page load starts. */
  launchResponse: NotificationResponse | null;
  hasExactAlarmSetting: boolean;
  openedSystemPages: SystemPage[];
  sharedTexts: string[];
  incomingText: string | null;
  isDiskFull: boolean;
  databaseFault: DatabaseFault | null;
  /** An invalid language tag crashes every screen that formats a date or time in English. */
  hasInvalidLocale: boolean;
}

const STORAGE_NAME = 'device';

const DEFAULT_STATE: DeviceState = {
  secret: null,
  isOffline: false,
  aiBehaviour: 'success',
  isMicrophonePermitted: true,
  speechSupport: 'onDevice',
  dictationPhrase: 'Optician for Leo on Monday at four, and we need lemons and yoghurt',
  launchResponse: null,
  hasExactAlarmSetting: false,
  openedSystemPages: [],
  sharedTexts: [],
  incomingText: null,
  isDiskFull: false,
  databaseFault: null,
  hasInvalidLocale: false,
};

export type DeviceStore = ReturnType<typeof createDeviceStore>;

export function createDeviceStore() {
  let state = readStoredState(STORAGE_NAME, DEFAULT_STATE);
  const changes = createEmitter();
  return {
    getState: () => state,
    updateState(update: Partial<DeviceState>) {
      state = { ...state, ...update };
      writeStoredState(STORAGE_NAME, state);
      changes.emit();
    },
    subscribe: changes.subscribe,
  };
}
