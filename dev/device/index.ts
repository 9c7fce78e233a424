import { createAiConnector } from '../../src/services/ai/connector';
import { clock } from '../../src/services/device/clock';
import { generateId } from '../../src/services/device/generateId';
import type { Ports } from '../../src/services/ports';
import { systemUiStandIn } from '../../test/standIns/system';
import { createRuntimeHandle } from '../runtimeHandle';
import { createAiTransport } from './aiTransport';
import { createBrowserDatabaseFile } from './databaseFile';
import { createDeviceStore } from './deviceState';
import { browserKeyValueStore } from './localStore';
import { createBrowserNetwork } from './network';
import { createBrowserNotificationDriver } from './notificationDriver';
import { createBrowserSecretStore } from './secretStore';
import { browserFilePicker, createBrowserShareSheet } from './sharing';
import { createBrowserSpeechRecogniser } from './speechRecogniser';
import { createBrowserLifecycle, createBrowserSystemSettings } from './system';

export type PreviewDevice = ReturnType<typeof createPreviewDevice>;

/** A simulated phone: every port with its controls, on real SQLite and the real AI client. */
export function createPreviewDevice() {
  const store = createDeviceStore();
  const network = createBrowserNetwork(store);
  const aiTransport = createAiTransport(store, network);

  const ports = {
    aiConnector: createAiConnector({ fetch: aiTransport.fetch, clock }),
    clock,
    databaseFile: createBrowserDatabaseFile(store),
    filePicker: browserFilePicker,
    generateId,
    keyValueStore: browserKeyValueStore,
    lifecycle: createBrowserLifecycle(),
    network,
    notificationDriver: createBrowserNotificationDriver(clock, store),
    secretStore: createBrowserSecretStore(store),
    shareSheet: createBrowserShareSheet(store),
    speechRecogniser: createBrowserSpeechRecogniser(store),
    systemSettings: createBrowserSystemSettings(store),
    systemUi: systemUiStandIn,
  } satisfies Ports;

  return { store, ports, aiTransport, runtime: createRuntimeHandle() };
}
