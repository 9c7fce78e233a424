import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createAiConnector } from './src/services/ai/connector';
import { clock } from './src/services/device/clock';
import { databaseFile } from './src/services/device/databaseFile';
import { filePicker } from './src/services/device/filePicker';
import { generateId } from './src/services/device/generateId';
import { keyValueStore } from './src/services/device/keyValueStore';
import { lifecycle } from './src/services/device/lifecycle';
import { network } from './src/services/device/network';
import { notificationDriver } from './src/services/device/notificationDriver';
import { secretStore } from './src/services/device/secretStore';
import { shareSheet } from './src/services/device/shareSheet';
import { createSpeechRecogniser } from './src/services/device/speechRecogniser';
import { systemSettings } from './src/services/device/systemSettings';
import { keepSplashScreenVisible, systemUi } from './src/services/device/systemUi';
import type { Ports } from './src/services/ports';

// The bundler inlines these variables, so they are readable by anyone who has the app.
const defaults = {
  address: process.env.EXPO_PUBLIC_AI_ADDRESS ?? '',
  model: process.env.EXPO_PUBLIC_AI_MODEL ?? '',
};

const ports: Ports = {
  aiConnector: createAiConnector({ fetch, clock, defaults }),
  clock,
  databaseFile,
  filePicker,
  generateId,
  keyValueStore,
  lifecycle,
  network,
  notificationDriver,
  secretStore,
  shareSheet,
  speechRecogniser: createSpeechRecogniser(),
  systemSettings,
  systemUi,
};

keepSplashScreenVisible();
registerRootComponent(() => createElement(App, { ports }));
