import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../src/App';
import { createAiConnector } from '../src/services/ai/connector';
import { clock } from '../src/services/device/clock';
import { databaseFile } from '../src/services/device/databaseFile';
import { generateId } from '../src/services/device/generateId';
import { keyValueStore } from '../src/services/device/keyValueStore';
import { lifecycle } from '../src/services/device/lifecycle';
import { getLocale } from '../src/services/device/locale';
import type { Ports } from '../src/services/ports';
import {
  createNotificationDriverStandIn,
  createNotificationState,
} from '../test/standIns/notificationDriver';
import { createFilePickerStandIn, createShareSheetStandIn } from '../test/standIns/sharing';
import { createSpeechRecogniserStandIn } from '../test/standIns/speechRecogniser';
import { createSecretStoreStandIn } from '../test/standIns/stores';
import {
  createNetworkStandIn,
  createSystemSettingsStandIn,
  systemUiStandIn,
} from '../test/standIns/system';

const ports: Ports = {
  aiConnector: createAiConnector({ fetch, clock }),
  clock,
  databaseFile,
  filePicker: createFilePickerStandIn(),
  generateId,
  keyValueStore,
  lifecycle,
  network: createNetworkStandIn(),
  notificationDriver: createNotificationDriverStandIn(clock, createNotificationState('granted')),
  secretStore: createSecretStoreStandIn(),
  shareSheet: createShareSheetStandIn(),
  speechRecogniser: createSpeechRecogniserStandIn(),
  systemSettings: createSystemSettingsStandIn(getLocale()),
  systemUi: systemUiStandIn,
};

registerRootComponent(() => createElement(App, { ports }));
