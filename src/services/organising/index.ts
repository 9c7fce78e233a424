import type { ServiceContext } from '../context';
import { createAiQueue } from './aiQueue';
import { createConnectionStore } from './connectionStore';
import { createProviderService } from './providerService';

export type OrganisingServices = ReturnType<typeof createOrganisingServices>;

export function createOrganisingServices(context: ServiceContext) {
  const dependencies = { ...context, connectionStore: createConnectionStore(context) };
  const aiQueue = createAiQueue(dependencies);
  return { aiQueue, provider: createProviderService({ ...dependencies, aiQueue }) };
}
