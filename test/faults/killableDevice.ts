import type { TestDevice } from '../support/testDevice';

interface KillPoint {
  callIndex: number;
  /** Whether the call takes effect before the process ends. */
  timing: 'before' | 'after';
}

const NOTIFICATION_METHODS = ['listScheduled', 'listPresented', 'schedule', 'cancel', 'dismiss'];

/**
 * Wraps the ports of `device` for one app process, which ends at `killPoint`. From then on no call
 * takes effect or returns, so no error handler of the app can clean up.
 */
export function createKillableDevice(device: TestDevice, killPoint: KillPoint | null) {
  const callNames: string[] = [];
  let isCounting = false;
  let isKilled = false;
  let resolveKill = () => {};
  const killed = new Promise<void>((resolve) => (resolveKill = resolve));

  function killProcess(): Promise<never> {
    isKilled = true;
    resolveKill();
    return new Promise(() => undefined);
  }

  async function interceptCall(name: string, call: () => Promise<unknown>) {
    if (isKilled) return killProcess();
    const isKillPoint = isCounting && callNames.length === killPoint?.callIndex;
    if (isCounting) callNames.push(name);
    if (!isKillPoint) return call();
    isKilled = true;
    if (killPoint.timing === 'after') await call();
    return killProcess();
  }

  function wrapMethods<Port extends object>(port: Port, methodNames: string[]): Port {
    const methods = methodNames.map((name) => [
      name,
      (...parameters: unknown[]) =>
        interceptCall(`${name} ${parameters[0]}`.slice(0, 60), () => port[name](...parameters)),
    ]);
    return { ...port, ...Object.fromEntries(methods) };
  }

  const ports: TestDevice = {
    ...device,
    databaseFile: {
      ...device.databaseFile,
      open: async () => wrapMethods(await device.databaseFile.open(), ['execute', 'close']),
      // A killed process must not disconnect the one that follows it.
      disconnect: () => undefined,
    },
    keyValueStore: wrapMethods(device.keyValueStore, ['setItem', 'removeItem', 'clear']),
    notificationDriver: wrapMethods(device.notificationDriver, NOTIFICATION_METHODS),
    secretStore: wrapMethods(device.secretStore, ['writeSecret', 'deleteSecret']),
  };

  function startCounting() {
    isCounting = true;
  }

  return { ports, callNames, killed, isKilled: () => isKilled, startCounting };
}
