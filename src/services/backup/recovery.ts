// The actions of the recovery screen. They run while the runtime is stopped.
import type { ExportReport, ProgressOptions } from '../../types/backup';
import type { Ports } from '../ports';
import { readUnopenedDatabase } from '../storage/database';
import type { Database } from '../storage/database';
import { deleteDeviceData } from './deviceData';
import { shareExport } from './shareExport';

export function exportReadableData(
  ports: Ports,
  options: ProgressOptions = {},
): Promise<ExportReport> {
  const read: Database['read'] = (operation) => readUnopenedDatabase(ports.databaseFile, operation);
  return shareExport({ ...ports, database: { read } }, options);
}

/** Returns the app to the state of a new install. */
export async function resetInstallation(ports: Ports): Promise<void> {
  const { databaseFile, notificationDriver } = ports;
  for (const { id } of await notificationDriver.listScheduled()) {
    await notificationDriver.cancel(id);
  }
  for (const { id } of await notificationDriver.listPresented()) {
    await notificationDriver.dismiss(id);
  }
  await deleteDeviceData(ports);
  // Last, so that an interrupted reset is offered again instead of leaving data behind.
  await databaseFile.delete();
}
