import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { TEST_PROVIDER } from '../../dev/testProvider';
import { createAiProviderStandIn } from '../standIns/aiProvider';
import type { TestApp } from './testApp';

export const WRONG_KEY = `${TEST_PROVIDER.key}-wrong`;

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
  'Access-Control-Expose-Headers': 'Retry-After',
};

export type AiServer = Awaited<ReturnType<typeof startAiServer>>;

/** Serves the AI stand-in on a free loopback port. */
export async function startAiServer() {
  const standIn = createAiProviderStandIn();

  async function forwardRequest(request: IncomingMessage, response: ServerResponse) {
    if (request.method === 'OPTIONS') return void response.writeHead(204, CORS_HEADERS).end();
    const { status, headers, body } = await standIn.fetch(
      `http://${request.headers.host}${request.url}`,
      { headers: request.headers as Record<string, string>, body: await readText(request) },
    );
    response.writeHead(status, { ...CORS_HEADERS, ...Object.fromEntries(headers.entries()) });
    await pipeline((body as AsyncIterable<Uint8Array> | null) ?? [], response);
  }

  const server = createServer((request, response) => {
    // Without keep-alive, no client can reuse a socket that the server is about to close.
    response.setHeader('Connection', 'close');
    forwardRequest(request, response).catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;

  return {
    ...standIn,
    address,
    /** The values that the provider form needs. */
    connection: { ...TEST_PROVIDER, address },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

/** Saves `server` as the app's provider and releases the waiting notes. */
export function connectProvider(
  app: TestApp,
  server: AiServer,
  overrides: Partial<Parameters<TestApp['services']['provider']['saveProvider']>[0]> = {},
): Promise<void> {
  const options = { ...server.connection, sendsWaitingNotes: true, ...overrides };
  return app.services.provider.saveProvider(options);
}
