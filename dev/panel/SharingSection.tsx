import { useState } from 'react';
import { useDeviceState, usePreview } from '../shell/usePreview';
import { Section } from './controls';

const SAMPLE_MESSAGE =
  'Parents’ evening is next Wednesday at 6pm. Please return the form by Friday.';

export function SharingSection() {
  const { api } = usePreview();
  const { sharedTexts } = useDeviceState();
  const [incomingText, setIncomingText] = useState(SAMPLE_MESSAGE);
  const lastSharedText = sharedTexts.at(-1);
  return (
    <Section title="Other apps" detail={lastSharedText && `${sharedTexts.length} received`}>
      {lastSharedText && (
        <>
          <p>The text that the app last shared:</p>
          <pre>{lastSharedText}</pre>
        </>
      )}
      <p>Text from another app:</p>
      <textarea
        aria-label="Incoming message"
        rows={3}
        value={incomingText}
        onChange={(event) => setIncomingText(event.target.value)}
      />
      <button onClick={() => api.shareTextIntoApp(incomingText)}>Hand it to the app</button>
    </Section>
  );
}
