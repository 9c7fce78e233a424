import { skipToken, useQuery } from '@tanstack/react-query';
import { useAiAvailability } from './useAiAvailability';
import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

/** The intro is a separate query, so that its request never delays the lists. */
export function useBriefing() {
  const { briefingIntro } = useServices();
  const availability = useAiAvailability();
  const query = useStoredData(['briefing'], (services) => services.briefing.getBriefing());
  const briefing = query.data;
  const { data: intro = null } = useQuery({
    queryKey: ['briefingIntro', briefing?.date, availability],
    queryFn: briefing ? () => briefingIntro.getIntro(briefing) : skipToken,
  });
  return { query, briefing, intro };
}
