import { MINUTE_MS } from '@dinkbook/core';
import { DEVICE_PANEL_PATH } from '@dinkbook/dev/app/deviceState';
import type { Page } from '@playwright/test';

import { signUp } from '../support/apiClient';
import {
  answerDialog,
  chooseMenuItem,
  getField,
  getSessionCards,
  getText,
  tapButton,
} from './flows';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

const getHealthSwitch = (page: Page) => page.getByRole('switch', { name: 'Save to Apple Health' });

/** Starts and ends at Home. */
async function switchHealthOn(page: Page) {
  await tapButton(page, 'Profile');
  await getHealthSwitch(page).click();
  await expect(getHealthSwitch(page)).toBeChecked();
  await tapButton(page, 'Back');
}

async function saveWithDuration(page: Page, durationMin: number) {
  await page.getByRole('radio', { name: 'Other' }).click();
  await getField(page, 'Minutes').fill(String(durationMin));
  await tapButton(page, 'Save');
}

async function readWorkouts(device: Device) {
  const { workouts } = await device.readState();
  return workouts.map(({ type, startMs, endMs }) => [type, (endMs - startMs) / MINUTE_MS]);
}

let device: Device;
let page: Page;

test.beforeEach(async ({ server, openDevice }) => {
  device = await openDevice({ account: await signUp(server, { displayName: 'Alex' }) });
  page = device.page;
});

test('acceptance 10: a logged session is a workout in Health until it is deleted', async () => {
  await switchHealthOn(page);

  await tapButton(page, 'Log session');
  await saveWithDuration(page, 45);
  await expect.poll(() => readWorkouts(device)).toEqual([['Pickleball', 45]]);
  await getSessionCards(page).click();
  await expect(getText(page, 'Saved to Health')).toBeVisible();

  await chooseMenuItem(page, 'Delete session');
  await answerDialog(page, 'Delete');
  await expect.poll(() => readWorkouts(device)).toEqual([]);
});

test('the permission is asked on switching on, and a denial leaves the toggle off with a message', async () => {
  await device.updateState({ isHealthDenied: true });
  await tapButton(page, 'Profile');
  await expect(getHealthSwitch(page)).toBeVisible();
  expect(await device.readState()).toMatchObject({ healthPromptCount: 0 });

  await getHealthSwitch(page).click();

  await expect(getText(page, /Health access is off/)).toBeVisible();
  await expect(getHealthSwitch(page)).not.toBeChecked();
});

test('a session that opts out is missing from the workouts on the device page', async ({
  server,
}) => {
  await switchHealthOn(page);
  await tapButton(page, 'Log session');
  await page.getByRole('switch', { name: 'Save this one to Health' }).click();
  await saveWithDuration(page, 45);
  await tapButton(page, 'Log session');
  await saveWithDuration(page, 75);
  await expect.poll(() => readWorkouts(device)).toContainEqual(['Pickleball', 75]);

  await page.goto(server.appUrl + DEVICE_PANEL_PATH);

  await expect(page.getByRole('listitem')).toHaveText([/^Pickleball, 75 min/]);
});
