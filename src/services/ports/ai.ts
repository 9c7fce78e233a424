import type { AskReply, AskRequest, OrganiseRequest, ProviderConnection } from '../../types/ai';
import type { OrganisedNote } from '../../types/organisedNote';

/** Both methods reject with an `AiError`. */
export interface AiClient {
  organise: (request: OrganiseRequest, signal?: AbortSignal) => Promise<OrganisedNote>;
  ask: (request: AskRequest, signal?: AbortSignal) => Promise<AskReply>;
}

export interface AiConnector {
  /** The address and model with which a build pre-fills the provider form; empty by default. */
  defaults: Pick<ProviderConnection, 'address' | 'model'>;
  createClient: (connection: ProviderConnection) => AiClient;
  listModels: (connection: Omit<ProviderConnection, 'model'>) => Promise<string[]>;
}
