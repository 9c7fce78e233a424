import { useState } from 'react';
import { useAnnouncement } from './useAnnouncement';

/** Like `useAnnouncement`, but silent until `message` first differs from its initial value. */
export function useChangeAnnouncement(message: string): void {
  const [initialMessage, setInitialMessage] = useState<string | null>(message);
  if (initialMessage !== null && message !== initialMessage) setInitialMessage(null);
  useAnnouncement(message === initialMessage ? null : message);
}
