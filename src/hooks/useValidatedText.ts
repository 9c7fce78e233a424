import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findTextError } from '../rules/memories/validation';
import type { TextConstraints } from '../rules/memories/validation';
import { countCodePoints } from '../utils/text';

/** Holds the state of one validated text field. Spread `fieldProps` onto a `LabelledField`. */
export function useValidatedText(initialText: string, constraints: TextConstraints) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const errorCode = findTextError(text, constraints);
  const hasChanges = text !== initialText;
  const lengths = { length: countCodePoints(text), maxLength: constraints.maxLength };
  const error = errorCode && hasChanges ? t(`common.fieldErrors.${errorCode}`, lengths) : null;
  return {
    text,
    hasChanges,
    isValid: errorCode === null,
    fieldProps: { value: text, onChangeText: setText, error },
  };
}
