import { startTestApp } from '../../support/testApp';
import type { TestApp } from '../../support/testApp';

/** Starts a fresh app for each test of the calling file. */
export function setUpApp(onStart: (app: TestApp) => unknown) {
  let app: TestApp;
  beforeEach(async () => {
    app = await startTestApp();
    await onStart(app);
  });
  afterEach(() => app.kill());
}

export async function askOnDevice({ services }: TestApp, question: string) {
  const { plan } = await services.ask.prepareAnswer(question);
  return services.ask.loadDeviceAnswer(plan);
}

export async function findSourceIds(app: TestApp, question: string) {
  const { sources } = await askOnDevice(app, question);
  return sources.map((source) => source.id);
}
