import { inspect } from 'node:util';
import { buildErrorResponse, buildJsonResponse } from '../../standIns/aiProviderResponses';
import { startClient } from './fixture';

const buildError = (message, fields = {}) => ({ error: { message, ...fields } });

test.each([
  ['invalidKey', 401, buildError('Incorrect key')],
  ['invalidKey', 401, { detail: 'Unauthorized' }],
  ['invalidKey', 403, '<html>Forbidden</html>'],
  ['invalidKey', 400, [buildError('API key not valid. Please pass a valid API key.')]],
  ['invalidKey', 200, buildError('No credentials', { code: 401 })],
  ['noCredit', 402, buildError('Payment required')],
  ['noCredit', 429, buildError('Limit reached', { type: 'insufficient_quota' })],
  ['noCredit', 400, buildError('Your credit balance is too low')],
  ['rateLimited', 429, buildError('You exceeded your quota. Check your plan and billing.')],
  ['rateLimited', 200, buildError('Slow down', { code: 429 })],
  ['unknownModel', 404, { error: 'model "tiny" not found, try pulling it first' }],
  ['unknownModel', 400, { object: 'error', message: 'Invalid model: tiny' }],
  ['endpointNotFound', 404, '404 page not found'],
  ['endpointNotFound', 405, { detail: 'Method Not Allowed' }],
  ['endpointNotFound', 200, '<!doctype html><title>Chat</title>'],
  ['contextExceeded', 400, buildError('The request exceeds the available context size')],
  ['contextExceeded', 413, ''],
  ['serverError', 503, buildError('Loading model')],
  ['serverError', 502, '<html>Bad gateway</html>'],
  ['serverError', 200, { error: 'Upstream failed' }],
  ['timeout', 408, ''],
  ['refused', 403, buildError('This model requires moderation, and the input was flagged')],
  ['requestRejected', 400, buildError('Unsupported role')],
])('%s is the code for status %i with body %j', async (expectedCode, status, body) => {
  const { organiseWithResponse } = await startClient();
  const response = new Response(typeof body === 'string' ? body : JSON.stringify(body), { status });

  await expect(organiseWithResponse(response)).rejects.toMatchObject({ code: expectedCode });
});

test('a connection that closes before any response is unreachable', async () => {
  const { server, organiseNote } = await startClient();
  server.setBehaviour('unreachable');

  await expect(organiseNote()).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([
  ['120', 120_000],
  ['Thu, 07 Jan 2027 10:10:00 GMT', 600_000],
  ['-5', null],
  ['soon', null],
])('Retry-After %j is read as %j ms', async (header, expectedDelayMs) => {
  const { organiseWithResponse } = await startClient();
  const response = buildJsonResponse({}, 429, { 'Retry-After': header });

  await expect(organiseWithResponse(response)).rejects.toMatchObject({
    retryAfterMs: expectedDelayMs,
  });
});

test('promise 11: an error omits a key that the provider quotes', async () => {
  const { server, organiseWithResponse } = await startClient();
  const { key } = server.connection;
  const response = buildErrorResponse(401, `Incorrect API key: ${key}`);

  const error = await organiseWithResponse(response).catch((caught) => caught);

  expect(error.code).toBe('invalidKey');
  expect(inspect(error, { showHidden: true })).not.toContain(key);
});

test('promise 14: a note that an error echoes cannot invalidate the key', async () => {
  const { organiseWithResponse } = await startClient();
  const detail = [{ msg: 'Value error', input: 'my API key has insufficient credit' }];

  await expect(organiseWithResponse(buildJsonResponse({ detail }, 422))).rejects.toMatchObject({
    code: 'requestRejected',
  });
});
