import { z } from 'zod';
import type { NotificationRequest } from '../../types/notification';

const requestSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  trigger: z.discriminatedUnion('type', [
    z.object({ type: z.literal('date'), fireAt: z.string() }),
    z.object({ type: z.literal('daily'), time: z.string() }),
  ]),
  payload: z.discriminatedUnion('type', [
    z.object({
      type: z.literal('reminder'),
      memoryId: z.string(),
      reminderId: z.string(),
      occurrenceKey: z.string(),
    }),
    z.object({ type: z.literal('memory'), memoryId: z.string() }),
    z.object({ type: z.literal('briefing') }),
    z.object({ type: z.literal('notice') }),
  ]),
});

/**
 * A notification's `data` holds its whole request, because the system does not return the original
 * values: iOS reports a date trigger as an interval, and an empty title or body as null.
 */
export function toNotificationData(request: NotificationRequest): z.infer<typeof requestSchema> {
  return request;
}

/** Returns null for a notification that the app did not schedule, such as a group summary. */
export function parseNotificationData(data: unknown): NotificationRequest | null {
  return requestSchema.safeParse(data).data ?? null;
}
