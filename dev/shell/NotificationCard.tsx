import type { NotificationRequest } from '../../src/types/notification';
import { usePreview } from './usePreview';

interface NotificationCardProps {
  request: NotificationRequest;
}

export function NotificationCard({ request }: NotificationCardProps) {
  const { api } = usePreview();
  const { id, title, body, payload } = request;
  return (
    <div role="group" aria-label="Notification" className="preview-notification">
      <button
        aria-label="Tap"
        className="preview-notification-text"
        onClick={() => api.respondToNotification(id, 'open')}
      >
        <strong>{title}</strong>
        <span>{body}</span>
      </button>
      {payload.type === 'reminder' && (
        <>
          <button onClick={() => api.respondToNotification(id, 'done')}>Done</button>
          <button onClick={() => api.respondToNotification(id, 'snooze')}>Snooze</button>
        </>
      )}
    </div>
  );
}
