import * as ipaddr from 'ipaddr.js';
import type { AddressErrorCode } from '../../types/ai';

export const COMPLETIONS_PATH = '/chat/completions';

const DEFAULT_BASE_PATH = '/v1';
const MAX_ADDRESS_LENGTH = 500;
const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const ENDPOINT_SUFFIX = /(?:\/chat\/completions)+$/i;
const HOSTNAME = /^(?:[a-z\d_-]+(?:\.[a-z\d_-]+)*|\[[a-f\d:]+\])$/;
const PRIVATE_DOMAIN = /(?:^|\.)localhost$|\.(?:local|lan|internal|home\.arpa)$/;
// Mesh VPNs assign addresses from the carrier-grade NAT range.
const PRIVATE_IP_RANGES = ['loopback', 'private', 'uniqueLocal', 'carrierGradeNat'];

export interface ProviderAddress {
  /** The form that is stored and displayed. Parsing it again gives the same result. */
  address: string;
  /** The URL to which an endpoint's path is appended. */
  baseUrl: string;
  origin: string;
  host: string;
  /** Whether the host is loopback or on a private network, where HTTP and no key are allowed. */
  isPrivate: boolean;
}

type ParseResult = ({ errorCode: null } & ProviderAddress) | { errorCode: AddressErrorCode };

function parseUrl(text: string): URL | null {
  try {
    const url = new URL(text);
    return HOSTNAME.test(url.hostname) ? url : null;
  } catch {
    return null;
  }
}

function isSingleLabel(hostname: string): boolean {
  return !/[.:]/.test(hostname);
}

function isPrivateHost(hostname: string): boolean {
  const ipText = hostname.replace(/[[\]]/g, '');
  if (ipaddr.isValid(ipText)) return PRIVATE_IP_RANGES.includes(ipaddr.process(ipText).range());
  return PRIVATE_DOMAIN.test(hostname) || isSingleLabel(hostname);
}

function parseUrlWithoutScheme(text: string): URL | null {
  const httpUrl = parseUrl(`http://${text}`);
  if (!httpUrl) return null;
  const { hostname, port } = httpUrl;
  // A lone word is a provider's name or a key pasted into the wrong field, not a host.
  if (isSingleLabel(hostname) && hostname !== 'localhost' && port === '') return null;
  return isPrivateHost(hostname) && port !== '443' ? httpUrl : parseUrl(`https://${text}`);
}

function buildAddress({ origin, host, hostname, pathname }: URL): ProviderAddress {
  const path = pathname.replace(/\/+/g, '/').replace(/\/$/, '') || DEFAULT_BASE_PATH;
  const basePath = path.replace(ENDPOINT_SUFFIX, '');
  return {
    // An endpoint at the root keeps its path, because the bare origin would mean `/v1`.
    address: origin + (basePath || COMPLETIONS_PATH),
    baseUrl: origin + basePath,
    origin,
    host,
    isPrivate: isPrivateHost(hostname),
  };
}

/** Parses an address with or without a scheme, a trailing slash or `/chat/completions`. */
export function parseProviderAddress(input: string): ParseResult {
  const text = input.trim();
  if (text === '') return { errorCode: 'addressEmpty' };
  if (text.length > MAX_ADDRESS_LENGTH || /\s/.test(text)) return { errorCode: 'addressMalformed' };

  const url = SCHEME.test(text) ? parseUrl(text) : parseUrlWithoutScheme(text);
  if (!url || !['http:', 'https:'].includes(url.protocol)) return { errorCode: 'addressMalformed' };
  // The address is stored in the database, and these parts are where URLs carry secrets.
  if (url.username || url.password || url.search) return { errorCode: 'addressHasCredentials' };

  const address = buildAddress(url);
  if (url.protocol === 'http:' && !address.isPrivate) return { errorCode: 'addressInsecure' };
  return { errorCode: null, ...address };
}
