import { useSyncExternalStore } from 'react';
import type { AiBehaviour } from '../../test/standIns/aiProviderResponses';
import { useDeviceState, usePreview } from '../shell/usePreview';
import { TEST_PROVIDER } from '../testProvider';
import { ActionButton, Section, SelectRow } from './controls';

const BEHAVIOUR_LABELS: Record<AiBehaviour, string> = {
  success: 'Success',
  malformed: 'Malformed JSON',
  timeout: 'Time-out',
  401: '401, wrong key',
  429: '429, rate limit',
  500: '500, server error',
  noCredit: 'No credit',
  prose: 'Prose, not JSON',
  unreachable: 'Unreachable',
};

export function AiSection() {
  const { api } = usePreview();
  const { aiBehaviour, secret } = useDeviceState();
  const isConnected = secret?.includes(TEST_PROVIDER.key);
  return (
    <Section
      title="Stand-in AI"
      detail={isConnected ? 'Connected' : 'Not connected'}
      isInitiallyOpen
    >
      <SelectRow
        label="Behaviour"
        optionLabels={BEHAVIOUR_LABELS}
        value={aiBehaviour}
        onChange={(behaviour) => api.updateDeviceState({ aiBehaviour: behaviour })}
      />
      <ActionButton
        label={isConnected ? 'Reconnect the stand-in' : 'Connect the stand-in'}
        action={api.connectStandInAi}
      />
    </Section>
  );
}

export function AiRequestSection() {
  const { standInRequests, subscribeToRequests } = usePreview().device.aiTransport;
  const requestCount = useSyncExternalStore(subscribeToRequests, () => standInRequests.length);
  const entries = standInRequests.map(({ url, input }, index) => (
    <pre key={index}>{input ? JSON.stringify(input, null, 2) : url}</pre>
  ));
  return (
    <Section title="Requests to the stand-in" detail={`${requestCount} since launch`}>
      <p>The user’s data in each request, newest first.</p>
      {entries.reverse()}
    </Section>
  );
}
