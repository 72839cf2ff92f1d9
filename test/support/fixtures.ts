import { test as base, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { PREVIEW_BUILD } from '../../dev/build/expo';
import { startBackend } from '../../dev/local/backend';
import { scratchDatabase } from '../../dev/local/postgres';
import { serveFolder } from '../../dev/local/staticSite';
import { Phone } from './phone';

export { expect };
export const newEmail = () => `owner-${randomUUID().slice(0, 8)}@example.com`;

export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
    async ({}, provide) => {
      const site = await serveFolder(PREVIEW_BUILD);
      await provide(site);
      site.stop();
    },
    { scope: 'worker' },
  ],

  backend: [
    async ({ site }, provide) => {
      const database = await scratchDatabase();
      const mails = [];
      const backend = await startBackend({
        databaseUrl: database.url,
        previewUrl: site.url,
        receiveMail: (mail) => mails.push(mail),
      });
      await provide({ ...backend, mails });
      await backend.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  /** Makes a phone from a page. Any console warning or uncaught error on it fails the test. */
  asPhone: async ({ site, backend }, provide) => {
    const complaints = [];
    await provide(async (page) => {
      page.on('pageerror', (error) => complaints.push(error.message));
      page.on('console', (message) => {
        const isComplaint = ['warning', 'error'].includes(message.type());
        // Chromium itself logs each refusal from the server.
        if (isComplaint && !message.location().url.startsWith(backend.url)) complaints.push(message.text());
      });
      await page.context().addInitScript((url) => (globalThis.previewServerUrl = url), backend.url);
      return new Phone(page, site, backend);
    });
    expect(complaints).toEqual([]);
  },

  phone: async ({ page, asPhone }, provide) => provide(await asPhone(page)),

  /** Another phone, or the same one after a reinstall. */
  secondPhone: async ({ browser, asPhone }, provide) => {
    const context = await browser.newContext();
    await provide(await asPhone(await context.newPage()));
    await context.close();
  },

  /** A fresh install with no network, at Home. The test fails if it asks for anything but the app's own files. */
  guest: async ({ phone, context, site }, provide) => {
    const outside = [];
    phone.page.on('websocket', (socket) => outside.push(socket.url()));
    await context.route(
      (url) => url.origin !== site.url,
      (route) => {
        outside.push(route.request().url());
        return route.abort();
      },
    );
    await context.addInitScript(() =>
      sessionStorage.setItem('offline', sessionStorage.getItem('offline') ?? 'yes'),
    );
    await phone.launch();
    await provide(phone);
    expect(outside).toEqual([]);
  },

  context: async ({ context }, provide) => {
    await context.addInitScript(() =>
      Object.defineProperty(navigator, 'onLine', { get: () => !sessionStorage.getItem('offline') }),
    );
    await provide(context);
  },
});
