import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
} from '../../types/notification';
import type { Unsubscribe } from '../../utils/emitter';

export interface NotificationLabels {
  reminderChannel: string;
  briefingChannel: string;
  doneButton: string;
  snoozeButton: string;
}

export interface NotificationDriver {
  /** Creates the channels and buttons. It must complete before `requestPermission` or `schedule`. */
  configure: (labels: NotificationLabels) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** After a force-stop, Android still lists requests whose alarms it has erased. */
  listScheduled: () => Promise<NotificationRequest[]>;
  /** Replaces any scheduled request with the same id. */
  schedule: (request: NotificationRequest) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Lists the delivered notifications that are still in the system tray. */
  listPresented: () => Promise<NotificationRequest[]>;
  dismiss: (id: string) => Promise<void>;
  /** Returns and clears the latest response, which is how a cold start receives it. */
  takeLastResponse: () => NotificationResponse | null;
  subscribeToResponses: (listener: (response: NotificationResponse) => void) => Unsubscribe;
}
