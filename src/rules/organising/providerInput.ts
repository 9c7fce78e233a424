import type { ProviderInput, ProviderInputErrors } from '../../types/ai';
import { ProviderInputError } from '../../types/aiError';
import type { Settings } from '../../types/settings';
import { parseProviderAddress } from './providerAddress';
import type { ProviderAddress } from './providerAddress';

const MAX_MODEL_LENGTH = 200;
// A key is sent in a header, which can carry only printable ASCII.
const SENDABLE_KEY = /^[ -~]{1,1500}$/;
const KEY_MASK = '••••••••';
const VISIBLE_KEY_LENGTH = 4;
const MIN_LENGTH_FOR_VISIBLE_SUFFIX = 16;

function findModelError({ model, key }: ProviderInput): ProviderInputErrors['model'] {
  const name = model.trim();
  if (name === '') return 'modelEmpty';
  return name.length > MAX_MODEL_LENGTH || name === key.trim() ? 'modelMalformed' : undefined;
}

function findKeyError(
  key: string,
  address: ProviderAddress | null,
  savedOrigin: string | null,
): ProviderInputErrors['key'] {
  if (key !== '') return SENDABLE_KEY.test(key) ? undefined : 'keyMalformed';
  if (!address || address.isPrivate || address.origin === savedOrigin) return undefined;
  return savedOrigin ? 'keyForOtherOrigin' : 'keyEmpty';
}

/** Declares the rules of the provider's fields once, for the form and for the service. */
export function findProviderInputErrors(
  input: ProviderInput,
  savedOrigin: string | null,
): ProviderInputErrors {
  const address = parseProviderAddress(input.address);
  return {
    address: address.errorCode ?? undefined,
    model: findModelError(input),
    key: findKeyError(input.key.trim(), address.errorCode ? null : address, savedOrigin),
  };
}

export function assertNoInputErrors(errors: ProviderInputErrors): void {
  if (Object.values(errors).some(Boolean)) throw new ProviderInputError(errors);
}

/** Returns the parsed address, or throws a `ProviderInputError`. */
export function validateProviderAddress(text: string): ProviderAddress {
  const address = parseProviderAddress(text);
  if (address.errorCode) throw new ProviderInputError({ address: address.errorCode });
  return address;
}

/** Returns the origin for which a key is saved, or null when no provider is set up. */
export function getSavedOrigin({ hasCustomKey, providerAddress }: Settings): string | null {
  if (!hasCustomKey) return null;
  const address = parseProviderAddress(providerAddress);
  return address.errorCode ? null : address.origin;
}

export function maskKey(key: string): string {
  const hasVisibleSuffix = key.length >= MIN_LENGTH_FOR_VISIBLE_SUFFIX;
  return hasVisibleSuffix ? KEY_MASK + key.slice(-VISIBLE_KEY_LENGTH) : KEY_MASK;
}
