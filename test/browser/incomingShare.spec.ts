import { getField, openHome } from './support/actions';
import { expect, test } from './support/fixtures';
import { shareTextIntoApp } from './support/preview';

for (const isColdStart of [false, true]) {
  test(`text shared with the ${isColdStart ? 'closed' : 'running'} app opens Capture`, async ({
    page,
  }) => {
    await openHome(page);
    await shareTextIntoApp(page, 'Sports day & picnic', { isColdStart });
    await expect(getField(page, 'Thought')).toHaveValue('Sports day & picnic');
  });
}
