// Screen readers and tests find the app's controls by substring, so no control in the panel may
// contain one of their names, such as Save, Next, Skip, Test, Send, Settings, Apply or All.
import { useState } from 'react';
import type { PropsWithChildren } from 'react';

interface SectionProps extends PropsWithChildren {
  title: string;
  detail?: string;
  isInitiallyOpen?: boolean;
}

/** Renders its content only while open, so that the page holds no hidden copy of the app's text. */
export function Section({ title, detail, isInitiallyOpen = false, children }: SectionProps) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <details open={isOpen} onToggle={(event) => setIsOpen(event.currentTarget.open)}>
      <summary>
        {title} <span>{detail}</span>
      </summary>
      {isOpen && <div className="preview-stack">{children}</div>}
    </details>
  );
}

interface ToggleButtonProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleButton({ label, isOn, onChange }: ToggleButtonProps) {
  return (
    <button aria-pressed={isOn} onClick={() => onChange(!isOn)}>
      {label}
    </button>
  );
}

interface ActionButtonProps {
  label: string;
  action: () => Promise<void>;
}

/** Runs `action` and displays its error, if any. */
export function ActionButton({ label, action }: ActionButtonProps) {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runAction() {
    setErrorMessage(null);
    action().catch((error: unknown) => setErrorMessage(String(error)));
  }

  return (
    <>
      <button onClick={runAction}>{label}</button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}

interface SelectRowProps<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectRow<Value extends string>(props: SelectRowProps<Value>) {
  const { label, optionLabels, value, onChange } = props;
  return (
    <div className="preview-row">
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue} label={optionLabel} />
        ))}
      </select>
    </div>
  );
}
