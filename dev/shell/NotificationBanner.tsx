import { useEffect, useState } from 'react';
import { combineSubscriptions } from '../../src/utils/emitter';
import { NotificationCard } from './NotificationCard';
import { useNotificationState, usePreview } from './usePreview';

/** Displays the latest delivery. A CSS animation times it, so it also ends under a paused clock. */
export function NotificationBanner() {
  const driver = usePreview().device.ports.notificationDriver;
  const [requestId, setRequestId] = useState<string | null>(null);
  const request = useNotificationState().presented.find(({ id }) => id === requestId);

  useEffect(
    () =>
      combineSubscriptions([
        driver.subscribeToDeliveries(({ id }) => setRequestId(id)),
        driver.subscribeToResponses(() => setRequestId(null)),
      ]),
    [driver],
  );

  if (!request) return null;
  return (
    <div key={request.id} className="preview-banner" onAnimationEnd={() => setRequestId(null)}>
      <NotificationCard request={request} />
    </div>
  );
}
