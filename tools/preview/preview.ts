import { once } from 'node:events';
import { createServer } from 'node:http';

import { SCENARIO_CONTROL_HEIGHT } from '@dev/scenarios/control-height';
import type { BrowserContextOptions, Page } from 'playwright-core';
import sirv from 'sirv';

import { launchChromium } from './chromium';

export const PHONE_SIZE = { width: 390, height: 800 };

const DEFAULT_TIME = '2027-01-09T09:41:00Z';

interface PageOptions extends Pick<
  BrowserContextOptions,
  'colorScheme' | 'timezoneId' | 'deviceScaleFactor'
> {
  /** The size of the app, without the scenario control. */
  readonly size?: typeof PHONE_SIZE;
  readonly time?: string;
}

/** `dist/preview` on a loopback server, with a browser to open it. */
export interface Preview {
  readonly createPage: (options?: PageOptions) => Promise<Page>;
  readonly close: () => Promise<void>;
}

export async function startPreview(): Promise<Preview> {
  const browser = await launchChromium();
  const server = createServer(sirv('dist/preview', { single: true })).listen(
    0,
    '127.0.0.1'
  );
  await once(server, 'listening');
  const address = server.address();
  if (typeof address !== 'object' || !address)
    throw new Error('The preview server has no TCP address');

  return {
    createPage: async ({
      size = PHONE_SIZE,
      time = DEFAULT_TIME,
      ...options
    } = {}) => {
      const page = await browser.newPage({
        ...options,
        baseURL: `http://127.0.0.1:${address.port}`,
        viewport: {
          width: size.width,
          height: size.height + SCENARIO_CONTROL_HEIGHT,
        },
        hasTouch: true,
        locale: 'en-GB',
      });
      await page.route(
        (url) => url.hostname !== '127.0.0.1',
        (route) => route.abort()
      );
      await page.clock.install({ time });
      return page;
    },
    close: async () => {
      await browser.close();
      server.close();
    },
  };
}
