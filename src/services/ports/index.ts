import type { AiConnector } from './ai';
import type { DatabaseFile } from './database';
import type { NotificationDriver } from './notifications';
import type { FilePicker, ShareSheet } from './sharing';
import type { SpeechRecogniser } from './speech';
import type { KeyValueStore, SecretStore } from './stores';
import type { AppLifecycle, Clock, NetworkMonitor, SystemSettings, SystemUi } from './system';

/** Everything outside the JavaScript runtime. An entry point supplies one adapter for each. */
export interface Ports {
  aiConnector: AiConnector;
  clock: Clock;
  databaseFile: DatabaseFile;
  filePicker: FilePicker;
  generateId: () => string;
  keyValueStore: KeyValueStore;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  notificationDriver: NotificationDriver;
  secretStore: SecretStore;
  shareSheet: ShareSheet;
  speechRecogniser: SpeechRecogniser;
  systemSettings: SystemSettings;
  systemUi: SystemUi;
}
