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

  /** Fails the test if the app throws, or contacts any host but its own. */
  context: async ({ context }, provide) => {
    const faults = [];
    context.on('weberror', fault => faults.push(fault.error().stack));
    context.on('request', request => {
      const { protocol, hostname } = new URL(request.url());
      if (
        protocol.startsWith('http') &&
        !['127.0.0.1', 'localhost'].includes(hostname)
      ) {
        faults.push(`Request to ${hostname}`);
      }
    });
    await provide(context);
    expect(faults).toEqual([]);
  },
});
