import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../src/App';
import { createPreviewDevice } from './device';
import { createPreviewApi } from './previewApi';

const device = createPreviewDevice();
window.preview = createPreviewApi(device);

registerRootComponent(() => createElement(App, { ports: device.ports }));
