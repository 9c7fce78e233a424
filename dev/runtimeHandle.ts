import type { Runtime } from '../src/services/startRuntime';

/** Holds the app's latest runtime for the preview's controls. */
export function createRuntimeHandle() {
  let currentRuntime: Runtime | null = null;
  const firstStart = Promise.withResolvers<Runtime>();
  return {
    setRuntime(runtime: Runtime) {
      currentRuntime = runtime;
      firstStart.resolve(runtime);
    },
    waitForServices: async () => (currentRuntime ?? (await firstStart.promise)).services,
    stopRuntime: async () => currentRuntime?.stop(),
  };
}
