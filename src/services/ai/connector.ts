import type { ProviderConnection } from '../../types/ai';
import { AiError } from '../../types/aiError';
import type { AiConnector } from '../ports/ai';
import type { Clock } from '../ports/system';

interface ConnectorOptions {
  fetch: typeof fetch;
  clock: Clock;
  defaults?: Pick<ProviderConnection, 'address' | 'model'>;
}

export function createAiConnector(options: ConnectorOptions): AiConnector {
  const rejectRequest = () => Promise.reject(new AiError('unreachable'));
  return {
    defaults: options.defaults ?? { address: '', model: '' },
    createClient: () => ({ organise: rejectRequest, ask: rejectRequest }),
    listModels: rejectRequest,
  };
}
