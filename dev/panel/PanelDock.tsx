import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePreview } from '../shell/usePreview';
import { AiRequestSection, AiSection } from './aiSections';
import { ActionButton } from './controls';
import { DictationSection, FaultSection, PhoneSection } from './deviceSections';
import { NotificationSection } from './NotificationSection';
import { SharingSection } from './SharingSection';
import './panel.css';

const WIDE_WINDOW_WIDTH = 1000;

/** The panel beside the phone. In a narrow window it stays behind a handle until opened. */
export function PanelDock() {
  const { api } = usePreview();
  const isWindowWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
  const [isOpen, setIsOpen] = useState(false);

  async function confirmWipe() {
    if (window.confirm('Erase everything on the simulated phone?')) await api.wipeDevice();
  }

  if (!isWindowWide && !isOpen) {
    return (
      <button
        aria-label="Preview panel"
        title="Preview panel"
        className="preview-handle"
        onClick={() => setIsOpen(true)}
      />
    );
  }

  return (
    <aside aria-label="Preview panel" className="preview-panel">
      <div className="preview-row">
        <h2>Preview</h2>
        {!isWindowWide && <button onClick={() => setIsOpen(false)}>Hide panel</button>}
      </div>
      <div className="preview-stack">
        <p>These controls stand in for the phone. They aren’t part of the app.</p>
        <div className="preview-buttons">
          <ActionButton label="Load sample household" action={api.loadSampleHousehold} />
          <ActionButton label="Wipe the phone" action={confirmWipe} />
        </div>
      </div>
      <AiSection />
      <AiRequestSection />
      <PhoneSection />
      <NotificationSection />
      <DictationSection />
      <SharingSection />
      <FaultSection />
    </aside>
  );
}
