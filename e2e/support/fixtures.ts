import { type BrowserContext, expect, test as baseTest } from '@playwright/test';

import type { Position } from '../../src/lib/geo';
import { Device } from './Device';
import { allocatePosition } from './positions';
import { TestUser } from './TestUser';

interface Fixtures {
  /** An empty area that belongs to this test. Devices start here. */
  origin: Position;
  /** The phone behind `page`. */
  device: Device;
  /** A new account with a profile, signed in on `device`. */
  user: TestUser;
  /** A second phone, with its own storage. */
  otherDevice: Device;
  /** A second new account, signed in on `otherDevice`. */
  otherUser: TestUser;
}

/** Runs `runTest`, then fails if a page of `context` threw an uncaught error meanwhile. */
async function expectNoPageErrors(
  context: BrowserContext,
  runTest: () => Promise<void>,
): Promise<void> {
  const errors: Error[] = [];
  context.on('weberror', (webError) => errors.push(webError.error()));
  await runTest();
  expect(errors, 'uncaught errors in the page').toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  origin: ({}, provide, { workerIndex }) => provide(allocatePosition(workerIndex)),

  async device({ page, origin }, provide) {
    const device = new Device(page);
    await device.configure({ position: origin });
    await expectNoPageErrors(page.context(), () => provide(device));
  },

  async user({ device }, provide) {
    const user = await TestUser.create();
    device.storeSession(user.session);
    await provide(user);
  },

  async otherDevice({ browser, origin }, provide) {
    const context = await browser.newContext();
    const device = new Device(await context.newPage());
    await device.configure({ position: origin });
    await expectNoPageErrors(context, () => provide(device)).finally(() => context.close());
  },

  async otherUser({ otherDevice }, provide) {
    const user = await TestUser.create();
    otherDevice.storeSession(user.session);
    await provide(user);
  },
});
