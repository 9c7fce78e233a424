import { buildCalendarFile } from '../../rules/reminders/calendarFile';
import type { Reminder } from '../../types/reminder';
import type { ServiceContext } from '../context';

export function createEventSharing({ clock, shareSheet }: ServiceContext) {
  function shareAsCalendarEvent(reminder: Reminder): Promise<void> {
    const { name, content } = buildCalendarFile(reminder, clock.getCurrentTime());
    return shareSheet.shareFile({
      name,
      mimeType: 'text/calendar',
      writeContent: async (appendText) => appendText(content),
    });
  }

  return { shareAsCalendarEvent };
}
