import { createServer } from 'node:http';
import { test as base, expect } from '@playwright/test';
import sirv from 'sirv';
import { App } from './app';

export { expect };

/** Every test also fails on an uncaught error, or on a request to any other host. */
export const test = base.extend({
  site: [
    async ({ browserName: _ }, provide) => {
      const server = createServer(sirv(process.env.WEB_BUILD_DIR ?? 'dist'));
      await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
      await provide(`http://127.0.0.1:${server.address().port}/`);
      server.close();
    },
    { scope: 'worker' },
  ],
  app: async ({ context, page, site }, provide) => {
    const faults = [];
    context.on(
      'request',
      (request) => /^https?:/.test(request.url()) && !request.url().startsWith(site) && faults.push(request.url()),
    );
    context.on('weberror', (error) => faults.push(error.error().stack));
    await page.goto(site);
    await provide(new App(page));
    expect(faults).toEqual([]);
  },
});
