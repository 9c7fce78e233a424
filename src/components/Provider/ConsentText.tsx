import { useTranslation } from 'react-i18next';
import { parseProviderAddress } from '../../rules/organising/providerAddress';
import { Typography } from '../UI/Typography';

interface ConsentTextProps {
  /** As typed, so it may be incomplete. */
  address: string;
}

export function ConsentText({ address }: ConsentTextProps) {
  const { t } = useTranslation();
  const parsedAddress = parseProviderAddress(address);
  const host = parsedAddress.errorCode ? t('ai.consent.unknownHost') : parsedAddress.host;
  return (
    <Typography variant="bodySmall" tone="muted">
      {t('ai.consent.message', { host })}
    </Typography>
  );
}
