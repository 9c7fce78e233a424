import { expect } from './support/fixtures';
import { doubleTextSize, listHorizontalOverflows } from './support/largeText';
import { test } from './support/provider';
import { TOURS } from './support/tour';

// The narrowest phone, in the language with the longest words.
test.use({ viewport: { width: 320, height: 640 }, locale: 'it-IT', reducedMotion: 'reduce' });

for (const { tourName, runTour } of TOURS) {
  test(`text at 200% overflows nowhere in ${tourName}`, async ({ page, aiServer, locale }) => {
    async function inspectView(viewName: string) {
      await doubleTextSize(page);
      expect.soft(await listHorizontalOverflows(page), viewName).toEqual([]);
    }

    await runTour({ page, aiServer, locale, inspectView });
  });
}
