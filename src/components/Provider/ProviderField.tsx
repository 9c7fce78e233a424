import { LabelledField } from '../UI/LabelledField';
import type { LabelledFieldProps } from '../UI/LabelledField';

/** A field whose text the keyboard must not capitalise, correct or offer to remember. */
export function ProviderField(props: LabelledFieldProps) {
  return (
    <LabelledField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      importantForAutofill="no"
      spellCheck={false}
      {...props}
    />
  );
}
