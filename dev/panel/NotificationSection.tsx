import { NotificationCard } from '../shell/NotificationCard';
import { useNotificationState, usePreview } from '../shell/usePreview';
import { Section } from './controls';

const FIRE_TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
});

function ScheduleList() {
  const { api, device } = usePreview();
  return device.ports.notificationDriver.listArmedEntries().map(({ request, fireAt }) => (
    <div key={request.id} className="preview-row">
      <div>
        {request.title}
        <p>{FIRE_TIME_FORMAT.format(new Date(fireAt))}</p>
      </div>
      <button onClick={() => api.fireNotification(request.id)}>Fire</button>
    </div>
  ));
}

export function NotificationSection() {
  const { permission, presented, scheduled } = useNotificationState();
  return (
    <Section
      title="Notification tray"
      detail={`${presented.length} delivered, ${scheduled.length} to come`}
    >
      {permission !== 'granted' && (
        <p>Nothing is delivered until notification access is granted.</p>
      )}
      {presented.map((request) => (
        <NotificationCard key={request.id} request={request} />
      ))}
      <ScheduleList />
    </Section>
  );
}
