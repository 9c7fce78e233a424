import { createRequiredContext } from '../contexts/createRequiredContext';
import type { DateFormatter } from '../rules/time/dateFormatter';
import type { DeviceLocale } from '../types/settings';

interface LocaleState extends DeviceLocale {
  /** It is replaced at midnight, so components that use it render again. */
  dates: DateFormatter;
}

export const [LocaleContext, useLocale] = createRequiredContext<LocaleState>('LocaleContext');
