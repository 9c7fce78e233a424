import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LabelledField } from '../UI/LabelledField';

interface NumberFieldProps {
  label: string;
  initialValue: number;
  maxValue: number;
  /** Receives 0 while the text is not a whole number from 1 to `maxValue`. */
  onChange: (value: number) => void;
}

function parseWholeNumber(text: string, maxValue: number): number {
  return /^\s*\d+\s*$/.test(text) && Number(text) <= maxValue ? Number(text) : 0;
}

export function NumberField({ label, initialValue, maxValue, onChange }: NumberFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(String(initialValue));
  const isValid = parseWholeNumber(text, maxValue) > 0;
  return (
    <LabelledField
      label={label}
      value={text}
      inputMode="numeric"
      selectTextOnFocus
      error={isValid ? null : t('reminders.editor.numberError', { max: maxValue })}
      onChangeText={(nextText) => {
        setText(nextText);
        onChange(parseWholeNumber(nextText, maxValue));
      }}
    />
  );
}
