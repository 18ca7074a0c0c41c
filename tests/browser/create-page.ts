import { after } from 'node:test';

import { startPreview } from '../../tools/preview/preview';

const preview = startPreview();

after(async () => (await preview).close());

/** Returns a page that is closed when the test ends. */
export async function createPage(testContext, options) {
  const page = await (await preview).createPage(options);
  testContext.after(() => page.close());
  return page;
}
