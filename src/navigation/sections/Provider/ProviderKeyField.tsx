import { useTranslation } from 'react-i18next';
import { ProviderField } from '../../../components/Provider/ProviderField';
import type { ProviderFields } from '../../../hooks/useProviderFields';
import { useSettings } from '../../../hooks/useSettings';
import { useStoredData } from '../../../hooks/useStoredData';
import { parseProviderAddress } from '../../../rules/organising/providerAddress';
import { getSavedOrigin } from '../../../rules/organising/providerInput';

interface ProviderKeyFieldProps {
  fields: ProviderFields;
}

/** The saved key never returns to the field: only its mask is displayed. */
export function ProviderKeyField({ fields }: ProviderKeyFieldProps) {
  const { t } = useTranslation();
  const savedOrigin = getSavedOrigin(useSettings());
  const { data: savedMask } = useStoredData(['maskedKey'], ({ provider }) =>
    provider.getMaskedKey(),
  );
  const parsedAddress = parseProviderAddress(fields.input.address);
  const address = parsedAddress.errorCode ? null : parsedAddress;
  const maskedKey = address?.origin === savedOrigin ? savedMask : null;
  const emptyHint = t(address?.isPrivate ? 'ai.form.optionalKeyHint' : 'ai.form.keyHint');

  return (
    <ProviderField
      label={t('ai.form.key')}
      placeholder={maskedKey ?? undefined}
      hint={maskedKey ? t('ai.form.savedKeyHint') : emptyHint}
      secureTextEntry
      {...fields.getFieldProps('key')}
    />
  );
}
