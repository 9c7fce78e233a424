import { existsSync } from 'node:fs';
import type { Request } from '@playwright/test';
import { expect } from './support/fixtures';
import { test } from './support/provider';
import { TOURS } from './support/tour';

test.use({ reducedMotion: 'reduce' });
test.slow();

function isStaticFileRequest(request: Request, previewUrl: string): boolean {
  const { origin, pathname, search } = new URL(request.url());
  if (origin !== previewUrl || request.method() !== 'GET' || search !== '') return false;
  return request.isNavigationRequest() || existsSync(`dev/dist${decodeURIComponent(pathname)}`);
}

test('every screen sends requests to the provider only', async ({
  page,
  aiServer,
  locale,
  previewUrl,
}) => {
  const contactedOrigins = new Set<string>();
  const recordUrl = (url: string) => contactedOrigins.add(new URL(url).origin);
  page.context().on('request', (request) => {
    if (!isStaticFileRequest(request, previewUrl)) recordUrl(request.url());
  });
  page.on('websocket', (socket) => recordUrl(socket.url()));

  for (const { runTour } of TOURS) await runTour({ page, aiServer, locale });

  expect([...contactedOrigins]).toEqual([new URL(aiServer.address).origin]);
});
