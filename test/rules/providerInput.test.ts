import * as fc from 'fast-check';
import { URL as ExpoUrl } from 'expo/src/winter/url';
import { TEST_PROVIDER } from '../../dev/testProvider';
import { filterModels } from '../../src/rules/organising/filterModels';
import { parseProviderAddress } from '../../src/rules/organising/providerAddress';
import { findProviderInputErrors, maskKey } from '../../src/rules/organising/providerInput';

const NodeUrl = URL;

describe.each([
  ['Node', NodeUrl],
  ['Expo on a phone', ExpoUrl],
])('with the URL class of %s', (_runtime, UrlClass) => {
  beforeAll(() => void (globalThis.URL = UrlClass));
  afterAll(() => void (globalThis.URL = NodeUrl));

  test.each([
    ['api.example.com', 'https://api.example.com/v1'],
    ['  HTTPS://API.Example.com/v1/\n', 'https://api.example.com/v1'],
    ['api.example.com:443/v1/chat/completions/', 'https://api.example.com/v1'],
    ['https://example.com/v1beta/compat#models', 'https://example.com/v1beta/compat'],
    ['https://example.com/chat/completions', 'https://example.com'],
    ['Localhost:11434', 'http://localhost:11434/v1'],
    ['192.168.1.20:8080/v1', 'http://192.168.1.20:8080/v1'],
    ['http://[::1]:1234', 'http://[::1]:1234/v1'],
    ['Kitchen-PC.LOCAL:8080', 'http://kitchen-pc.local:8080/v1'],
    ['nas:11434', 'http://nas:11434/v1'],
    ['https://10.0.0.2', 'https://10.0.0.2/v1'],
  ])('%j has the base URL %s', (text, expectedBaseUrl) => {
    expect(parseProviderAddress(text)).toMatchObject({ baseUrl: expectedBaseUrl });
  });

  test.each([
    [' ', 'addressEmpty'],
    [TEST_PROVIDER.key, 'addressMalformed'],
    ['my provider', 'addressMalformed'],
    ['https://', 'addressMalformed'],
    ['https:/example.com', 'addressMalformed'],
    ['ftp://example.com', 'addressMalformed'],
    ['file:///notes', 'addressMalformed'],
    ['http://example.com', 'addressInsecure'],
    ['http://192.168.1.20.example.com', 'addressInsecure'],
    ['http://localhost.example.com', 'addressInsecure'],
    ['http://203.0.113.7', 'addressInsecure'],
    ['http://3405803783', 'addressInsecure'],
    ['http://[::ffff:203.0.113.7]', 'addressInsecure'],
    ['http://localhost@example.com', 'addressHasCredentials'],
    [`https://example.com/v1?key=${TEST_PROVIDER.key}`, 'addressHasCredentials'],
  ])('%j is refused as %s', (text, expectedCode) => {
    expect(parseProviderAddress(text)).toEqual({ errorCode: expectedCode });
  });

  test('any text is refused, or gives a secure or private address that parses to itself', () => {
    const anyPart = (...examples) =>
      fc.oneof({ arbitrary: fc.constantFrom(...examples), weight: 5 }, fc.string({ maxLength: 5 }));
    const anyAddress = fc
      .tuple(
        anyPart('', 'http://', 'HTTPS://', '//'),
        anyPart('example.com', 'localhost', '10.0.0.1', '0x7f.1', '[fd00::1]', 'bücher.example'),
        anyPart('', ':80', ':443', ':8080', ':99999', '.'),
        anyPart('', '/', '//v1//', '/../v1', '\\v1', '/%2e', '/🥛'),
        anyPart('', '/chat/completions', '/chat/completions/chat/completions'),
      )
      .map((parts) => parts.join(''));

    fc.assert(
      fc.property(fc.oneof(anyAddress, fc.webUrl(), fc.string({ unit: 'binary' })), (text) => {
        const result = parseProviderAddress(text);
        if (result.errorCode) return;
        expect(result.isPrivate || result.baseUrl.startsWith('https://')).toBe(true);
        expect(new NodeUrl(result.baseUrl).origin).toBe(result.origin);
        expect(parseProviderAddress(result.address)).toEqual(result);
      }),
      { seed: 20270107, numRuns: 1500 },
    );
  });
});

test.each([
  [{ key: '' }, null, { key: 'keyEmpty' }],
  [{ key: '' }, 'https://other.example', { key: 'keyForOtherOrigin' }],
  [{ key: '' }, new URL(TEST_PROVIDER.address).origin, {}],
  [{ key: '', address: '192.168.1.20:8080' }, null, {}],
  [{ key: `${TEST_PROVIDER.key}\nHost: example.com` }, null, { key: 'keyMalformed' }],
  [{ key: `${TEST_PROVIDER.key}…` }, null, { key: 'keyMalformed' }],
  [{ model: ' ' }, null, { model: 'modelEmpty' }],
  [{ model: TEST_PROVIDER.key }, null, { model: 'modelMalformed' }],
])('the input %j with a key saved for %s has the errors %j', (fields, origin, expectedErrors) => {
  expect(findProviderInputErrors({ ...TEST_PROVIDER, ...fields }, origin)).toEqual(expectedErrors);
});

test('the mask of a short key shows none of it', () => {
  expect(maskKey(TEST_PROVIDER.key.slice(0, 8))).toBe('••••••••');
});

test.each([
  ['SMALL', ['small-1', 'small-2']],
  ['small-1', ['large', 'small-1', 'small-2']],
  ['other', ['large', 'small-1', 'small-2']],
])('the typed model name %j lists %j', (typedName, expectedModels) => {
  expect(filterModels(['large', 'small-1', 'small-2'], typedName)).toEqual(expectedModels);
});
