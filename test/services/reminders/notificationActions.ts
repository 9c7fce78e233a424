import type { OrganisedNote } from '../../../src/types/organisedNote';
import type { TestApp } from '../../support/testApp';

/** The second run is the one that the first run's own commit requests. */
export async function settleSchedule(app: TestApp) {
  await app.services.notifications.reconcileSchedule();
  await app.services.notifications.reconcileSchedule();
}

export async function addScheduledMemory(app: TestApp, note: OrganisedNote) {
  const record = await app.addOrganisedMemory(note);
  await settleSchedule(app);
  return record;
}

/** Moves the clock to `utcTime` in 2027, and returns the notifications that were delivered. */
export function deliverUntil({ device }: TestApp, utcTime: string) {
  device.clock.advanceTo(`2027-${utcTime}:00.000Z`);
  return device.notificationDriver.deliverDueRequests();
}
