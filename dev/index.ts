import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createPreviewDevice } from './device';
import { createPreviewApi } from './previewApi';
import { PreviewShell } from './shell/PreviewShell';

const device = createPreviewDevice();
const preview = { device, api: createPreviewApi(device) };
window.preview = preview.api;

registerRootComponent(() => createElement(PreviewShell, { preview }));
