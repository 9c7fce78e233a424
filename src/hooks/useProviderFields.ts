import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findProviderInputErrors, getSavedOrigin } from '../rules/organising/providerInput';
import type { ProviderInput } from '../types/ai';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

type Field = keyof ProviderInput;

const ALL_FIELDS: Field[] = ['address', 'model', 'key'];

export type ProviderFields = ReturnType<typeof useProviderFields>;

/** Holds what is typed in the provider form. An untouched field shows the saved value. */
export function useProviderFields() {
  const { t } = useTranslation();
  const { defaults } = useServices().provider;
  const settings = useSettings();
  const [edits, setEdits] = useState<Partial<ProviderInput>>({});
  const [validatedFields, setValidatedFields] = useState<Field[]>([]);

  const savedInput: ProviderInput = {
    address: settings.providerAddress || defaults.address,
    model: settings.model || defaults.model,
    key: '',
  };
  const input = { ...savedInput, ...edits };
  const errors = findProviderInputErrors(input, getSavedOrigin(settings));

  return {
    input,
    hasChanges: ALL_FIELDS.some((field) => input[field] !== savedInput[field]),
    hasDisplayedErrors: validatedFields.some((field) => errors[field]),

    /** Spread the result onto a `LabelledField`. */
    getFieldProps(field: Field) {
      const errorCode = validatedFields.includes(field) && errors[field];
      return {
        value: input[field],
        onChangeText: (text: string) => setEdits((current) => ({ ...current, [field]: text })),
        error: errorCode ? t(`ai.fieldErrors.${errorCode}`) : null,
      };
    },

    /** Displays the errors of `fields` from now on, and returns whether there are none. */
    validateFields(fields = ALL_FIELDS): boolean {
      setValidatedFields(fields);
      return fields.every((field) => !errors[field]);
    },

    resetFields() {
      setEdits({});
      setValidatedFields([]);
    },
  };
}
