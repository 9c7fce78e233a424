import { createAskService } from './askService';
import { createCorrectionService } from './correctionService';
import type { AskDependencies } from './dependencies';
import { createSearchService } from './searchService';

export function createAskServices(earlierServices: Omit<AskDependencies, 'search'>) {
  const search = createSearchService(earlierServices);
  const dependencies = { ...earlierServices, search };
  return {
    search,
    ask: createAskService(dependencies),
    corrections: createCorrectionService(dependencies),
  };
}
