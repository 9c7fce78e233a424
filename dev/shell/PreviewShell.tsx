import { useEffect } from 'react';
import { App } from '../../src/App';
import { PanelDock } from '../panel/PanelDock';
import { NotificationBanner } from './NotificationBanner';
import { useDatabaseLock } from './useDatabaseLock';
import { PreviewContext } from './usePreview';
import type { Preview } from './usePreview';
import './shell.css';

interface PreviewShellProps {
  preview: Preview;
}

/** The page around the app. `shell.css` gives the app a phone's size in a wide window. */
export function PreviewShell({ preview }: PreviewShellProps) {
  const { ports, runtime } = preview.device;
  const lockStatus = useDatabaseLock();
  useEffect(() => {
    if (lockStatus === 'acquired') return ports.notificationDriver.startPolling();
  }, [lockStatus, ports]);

  if (lockStatus === 'requesting') return null;
  if (lockStatus === 'waiting') {
    return (
      <main className="preview-message">
        <h1>Homewren is open in another tab</h1>
        <p>Only one tab can open its database. Close the other one, and the app starts here.</p>
      </main>
    );
  }

  return (
    <PreviewContext value={preview}>
      <main className="preview-phone">
        <App ports={ports} onRuntimeStarted={runtime.setRuntime} />
        <NotificationBanner />
      </main>
      <PanelDock />
    </PreviewContext>
  );
}
