import { useDeviceState, useNotificationState, usePreview } from '../shell/usePreview';
import { Section, SelectRow, ToggleButton } from './controls';

const PERMISSION_LABELS = { granted: 'Granted', denied: 'Denied' };
const SYSTEM_PAGE_LABELS = { app: 'the app’s permissions', exactAlarms: 'exact alarms' };

export function PhoneSection() {
  const { api } = usePreview();
  const state = useDeviceState();
  const { permission } = useNotificationState();
  const lastSystemPage = state.openedSystemPages.at(-1);
  return (
    <Section title="Phone" isInitiallyOpen>
      <SelectRow
        label="Network"
        optionLabels={{ online: 'Online', offline: 'Offline' }}
        value={state.isOffline ? 'offline' : 'online'}
        onChange={(value) => api.setOffline(value === 'offline')}
      />
      <SelectRow
        label="Notification access"
        optionLabels={{ undetermined: 'Not requested yet', ...PERMISSION_LABELS }}
        value={permission}
        onChange={api.setNotificationPermission}
      />
      <SelectRow
        label="Mic access"
        optionLabels={PERMISSION_LABELS}
        value={state.isMicrophonePermitted ? 'granted' : 'denied'}
        onChange={(value) => api.updateDeviceState({ isMicrophonePermitted: value === 'granted' })}
      />
      <SelectRow
        label="Exact alarms"
        optionLabels={{ ios: 'Built in (iOS)', android: 'Opt-in (Android)' }}
        value={state.hasExactAlarmSetting ? 'android' : 'ios'}
        onChange={(value) => {
          api.updateDeviceState({ hasExactAlarmSetting: value === 'android' });
          location.reload();
        }}
      />
      {lastSystemPage && (
        <p>The app last opened the phone’s page for {SYSTEM_PAGE_LABELS[lastSystemPage]}.</p>
      )}
    </Section>
  );
}

export function DictationSection() {
  const { api } = usePreview();
  const state = useDeviceState();
  return (
    <Section title="Scripted speech">
      <p>The app hears this phrase each time its mic starts. Leave it empty for silence.</p>
      <textarea
        aria-label="Phrase"
        rows={2}
        value={state.dictationPhrase}
        onChange={(event) => api.updateDeviceState({ dictationPhrase: event.target.value })}
      />
      <SelectRow
        label="Recogniser"
        optionLabels={{
          onDevice: 'On the device',
          downloadable: 'Needs a download',
          onlineOnly: 'Online only',
          unavailable: 'Unavailable',
        }}
        value={state.speechSupport}
        onChange={(speechSupport) => api.updateDeviceState({ speechSupport })}
      />
    </Section>
  );
}

export function FaultSection() {
  const { api } = usePreview();
  const { databaseFault, hasInvalidLocale, isDiskFull } = useDeviceState();
  const faultCount = [databaseFault, hasInvalidLocale, isDiskFull].filter(Boolean).length;
  return (
    <Section title="Faults" detail={faultCount > 0 ? `${faultCount} active` : undefined}>
      <div className="preview-buttons">
        <ToggleButton
          label="Full disk"
          isOn={isDiskFull}
          onChange={(isOn) => api.updateDeviceState({ isDiskFull: isOn })}
        />
        <ToggleButton
          label="Crash screens with dates"
          isOn={hasInvalidLocale}
          onChange={api.setInvalidLocale}
        />
      </div>
      <SelectRow
        label="Database at launch"
        optionLabels={{
          none: 'Healthy',
          damaged: 'Damaged',
          newerVersion: 'From a newer app',
          unmigratable: 'Fails to migrate',
        }}
        value={databaseFault ?? 'none'}
        onChange={(value) => {
          api.updateDeviceState({ databaseFault: value === 'none' ? null : value });
          location.reload();
        }}
      />
    </Section>
  );
}
