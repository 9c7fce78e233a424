import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { PropsWithChildren } from 'react';
import { LocaleContext } from '../hooks/useLocale';
import { useServices } from '../hooks/useServices';
import { subscribeToTimeChanges } from '../services/timeChanges';
import { combineSubscriptions } from '../utils/emitter';

export function LocaleProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      services.i18n.on('languageChanged', listener);
      return combineSubscriptions([
        () => services.i18n.off('languageChanged', listener),
        subscribeToTimeChanges(services, listener),
      ]);
    },
    [services],
  );
  const dates = useSyncExternalStore(subscribe, services.localisation.getDateFormatter);
  const locale = useMemo(
    () => ({ ...services.systemSettings.getLocale(), dates }),
    [dates, services],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
