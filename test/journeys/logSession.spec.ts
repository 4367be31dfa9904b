import { HOUR_MS, MINUTE_MS } from '@dinkbook/core';

import { createPut } from '../support/apiClient';
import { buildPartner } from '../support/apiClientPayloads';
import { signUpAlex, signUpDana } from './accounts';
import {
  answerDialog,
  getButton,
  getField,
  getSessionCards,
  getText,
  tapButton,
  togglePartners,
} from './flows';
import { expect, test } from './support/fixtures';

async function waitForOnlySession(account) {
  await expect.poll(async () => (await account.pullHistory()).sessions).toHaveLength(1);
  return (await account.pullHistory()).sessions[0];
}

test('a repeat session takes 3 taps from Home and no keyboard', async ({ server, openDevice }) => {
  const alex = await signUpAlex(server);
  await alex.saveSessionWithDana({ durationMin: 90 });
  const device = await openDevice({ account: alex });
  const { page } = device;
  await expect(getSessionCards(page)).toHaveCount(1);
  const tapCount = await device.countTaps(async () => {
    await tapButton(page, 'Log session');
    await tapButton(page, /^Same as last time/);
    await expect(page.locator('input:focus')).toHaveCount(0);
    await tapButton(page, 'Save');
  });
  await expect(getButton(page, /Riverside Park.*1 h 30 min with Dana/)).toHaveCount(2);
  expect(tapCount).toBe(3);
});

test.describe('the Log session form', () => {
  let alex;
  let page;

  test.beforeEach(async ({ server, openDevice }) => {
    alex = await signUpAlex(server);
    ({ page } = await openDevice({ account: alex, timezoneId: 'UTC' }));
    await tapButton(page, 'Log session');
  });

  test('worked case 7: saves one session on a double tap', async () => {
    await getButton(page, 'Save').dblclick();
    await expect(page.getByRole('status')).toHaveText(/Session saved/);
    expect(await waitForOnlySession(alex)).toMatchObject({ durationMin: 60 });
  });

  test('worked case 15: mirrors the sets for a marked opponent only', async ({
    server,
    openDevice,
  }) => {
    await togglePartners(page, ['Dana', 'Marco']);
    await getField(page, 'Sets won').fill('3');
    await getField(page, 'Sets lost').fill('2');
    await togglePartners(page, ['Dana'], 'Opponents');
    await tapButton(page, 'Save');
    await waitForOnlySession(alex);
    const dana = await openDevice({ account: await signUpDana(server) });
    await tapButton(dana.page, /won 2, lost 3/);
    await expect(getButton(dana.page, /^Alex/)).toContainText('3–2');
    await expect(getButton(dana.page, /^Marco/)).toContainText('Sets not entered');
  });

  test('moves the start to yesterday in one tap', async () => {
    await page.clock.setFixedTime('2026-05-04T12:00:00Z');
    await page.reload();
    await tapButton(page, 'Log session');
    await tapButton(page, 'Yesterday');
    await tapButton(page, 'Save');
    expect((await waitForOnlySession(alex)).startedAt).toBe('2026-05-03T11:00:00.000Z');
  });

  test('never moves the start into the future just after midnight', async () => {
    await page.clock.setFixedTime('2026-05-04T00:30:00Z');
    await page.reload();
    await tapButton(page, 'Log session');
    await tapButton(page, 'Today');
    await tapButton(page, 'Save');
    expect((await waitForOnlySession(alex)).startedAt).toBe('2026-05-03T23:30:00.000Z');
  });

  test('moves the start with the duration', async () => {
    await page.getByRole('radio', { name: '120 min' }).click();
    await tapButton(page, 'Save');
    const { startedAt, createdAt } = await waitForOnlySession(alex);
    expect(Math.round((Date.parse(createdAt) - Date.parse(startedAt)) / MINUTE_MS)).toBe(120);
  });

  test('keeps a start that was set by hand when the duration changes', async () => {
    await tapButton(page, /^Started /);
    await page.getByLabel('Date and time').fill('2026-05-04T09:30');
    await page.getByRole('radio', { name: '120 min' }).click();
    await tapButton(page, 'Save');
    expect((await waitForOnlySession(alex)).startedAt).toBe('2026-05-04T09:30:00.000Z');
  });

  test('shows a duration outside 5 to 600 minutes beside its field', async () => {
    await page.getByRole('radio', { name: 'Other' }).click();
    await getField(page, 'Minutes').fill('601');
    await tapButton(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText('Enter a duration from 5 to 600 minutes.');
    await expect(getField(page, 'Minutes')).toHaveValue('601');
  });

  test('saves a court picked from the directory', async () => {
    await getField(page, 'Court').fill('dink');
    await tapButton(page, /^The Dink House/);
    await tapButton(page, 'Save');
    expect(await waitForOnlySession(alex)).toMatchObject({
      courtId: expect.any(String),
      courtName: 'The Dink House',
    });
  });

  test('asks before it discards input', async () => {
    await getField(page, 'Court').fill('Behind the school');
    await tapButton(page, 'Close');
    await answerDialog(page, 'Keep editing');
    await expect(getField(page, 'Court')).toHaveValue('Behind the school');
    await tapButton(page, 'Close');
    await answerDialog(page, 'Discard');
    await expect(getText(page, 'No sessions yet')).toBeVisible();
  });
});

test('the form says when a partner has already logged the outing', async ({
  server,
  openDevice,
}) => {
  const alex = await signUpAlex(server);
  const dana = await signUpDana(server);
  await dana.saveWrites(createPut('partners', buildPartner({ name: 'Alex', email: alex.email })));
  await alex.saveSessionWithDana({ startedAt: new Date(Date.now() - HOUR_MS).toISOString() });
  const { page } = await openDevice({ account: dana });
  await tapButton(page, 'Log session');
  await togglePartners(page, ['Alex']);
  await expect(getText(page, 'Alex already logged this')).toBeVisible();
});
