import { test as base, expect } from '@playwright/test';
import { startStandIn } from '../../server/standIn.js';

export { expect };

export const test = base.extend({
  /** A server of the test's own, on an in-memory database. WEB_ROOT names another build to serve. */
  standIn: async ({ browserName: _ }, provide) => {
    const { WEB_ROOT } = process.env;
    const standIn = await startStandIn({
      idProvider: true,
      settings: WEB_ROOT ? { webRoot: WEB_ROOT } : {},
    });
    await provide(standIn);
    await standIn.close();
  },

  baseURL: ({ standIn }, provide) => provide(standIn.url),

  /** `watch(context)` fails the test if the app throws there, or contacts any host but its own. */
  watch: async ({ browserName: _ }, provide) => {
    const faults = [];
    await provide(context =>
      context
        .on('weberror', fault => faults.push(fault.error().stack))
        .on('request', request => {
          const { protocol, hostname } = new URL(request.url());
          if (
            protocol.startsWith('http') &&
            !['127.0.0.1', 'localhost'].includes(hostname)
          ) {
            faults.push(`Request to ${hostname}`);
          }
        }),
    );
    expect(faults).toEqual([]);
  },

  context: ({ context, watch }, provide) => provide(watch(context)),

  /** `await anotherPage()` is a second device: it shares nothing with `page` but the server. */
  anotherPage: async ({ browser, watch }, provide) => {
    const contexts = [];
    await provide(async () => {
      contexts.push(watch(await browser.newContext()));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
