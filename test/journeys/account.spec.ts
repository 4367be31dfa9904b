import { HOUR_MS } from '@dinkbook/core';

import { createPut } from '../support/apiClient';
import { buildCasualSession, buildPartner } from '../support/apiClientPayloads';
import { signUpAlex, signUpDana } from './accounts';
import {
  answerDialog,
  getButton,
  getField,
  getSessionCards,
  getText,
  logSession,
  openProfileRow,
  tapButton,
} from './flows';
import { expect, test } from './support/fixtures';

const EMAIL = 'sam@example.com';
const PHONE = '+12175550142';

test.describe('code entry', () => {
  let page;

  test.beforeEach(async ({ openDevice }) => {
    ({ page } = await openDevice());
    await getField(page, 'E-mail').fill(' Sam@Example.com');
    await tapButton(page, 'Send code');
    await expect(getField(page, 'Code')).toBeVisible();
  });

  test('replaces an expired code', async ({ server }) => {
    server.clock.advanceTime(HOUR_MS);
    await getField(page, 'Code').fill(server.mail.getLatestCode(EMAIL));
    await expect(page.getByRole('alert')).toHaveText('Code expired, send a new one');
    await tapButton(page, 'Send a new code');
    await expect(getText(page, 'New code sent')).toBeVisible();
    await getField(page, 'Code').fill(server.mail.getLatestCode(EMAIL));
    await expect(getField(page, 'Your name')).toBeVisible();
  });

  test('leads to proving a phone, which brings the sessions logged with it', async ({ server }) => {
    const alex = await signUpAlex(server);
    const partner = buildPartner({ phone: PHONE });
    await alex.saveWrites(createPut('partners', partner));
    await alex.saveSession(buildCasualSession(alex.id, [partner.id]));
    await getField(page, 'Code').fill(server.mail.getLatestCode(EMAIL));
    await getField(page, 'Your name').fill('Sam');
    await getField(page, 'Phone (optional)').fill('217 555 0142');
    await tapButton(page, 'Continue');
    await expect(getText(page, 'Check your texts')).toBeVisible();
    await getField(page, 'Code').fill(server.sms.getLatestCode(PHONE));
    await expect(getText(page, '1 session was waiting for you')).toBeVisible();
  });
});

test('a player changes their e-mail with a code', async ({ server, openDevice }) => {
  const { page } = await openDevice({ account: await signUpAlex(server) });
  await openProfileRow(page, 'E-mail');
  await getField(page, 'New e-mail').fill(EMAIL);
  await tapButton(page, 'Send code');
  await expect(getField(page, 'Code')).toBeVisible();
  await getField(page, 'Code').fill(server.mail.getLatestCode(EMAIL));
  await expect(getButton(page, /^E-mail/)).toContainText(EMAIL);
});

test('a player changes their display name', async ({ server, openDevice }) => {
  const alex = await signUpAlex(server);
  const { page } = await openDevice({ account: alex });
  await openProfileRow(page, 'Alex');
  await getField(page, 'Your name').fill('  Alex  R ');
  await tapButton(page, 'Save');
  await expect.poll(async () => (await alex.pullHistory()).user.displayName).toBe('Alex R');
});

test('signing out warns of unsynced work', async ({ server, openDevice }) => {
  const device = await openDevice({ account: await signUpAlex(server) });
  await device.setOffline(true);
  await logSession(device.page);
  await openProfileRow(device.page, 'Sign out');
  await expect(device.page.getByRole('alertdialog')).toContainText('1 change hasn’t synced yet');
  await answerDialog(device.page, 'Sign out');
  await expect(getButton(device.page, 'Send code')).toBeVisible();
});

test('worked case 10: a queued session survives a rejected token', async ({
  server,
  openDevice,
}) => {
  const alex = await signUpAlex(server);
  const device = await openDevice({ account: alex });
  await device.setOffline(true);
  await logSession(device.page, { court: 'Gym' });
  await server.database.AuthToken.destroy({ where: {} });
  await device.setOffline(false);
  await expect(getText(device.page, 'Please sign in again')).toBeVisible();
  await device.signIn(alex.email);
  await expect(getSessionCards(device.page)).toContainText('Gym');
  await expect.poll(() => server.database.Session.count()).toBe(1);
});

test('deleting an account says how many shared sessions vanish', async ({ server, openDevice }) => {
  const dana = await signUpDana(server);
  const alex = await signUpAlex(server);
  await alex.saveSessionWithDana();
  await alex.saveSession(buildCasualSession(alex.id));
  const { page } = await openDevice({ account: alex });
  await expect(getSessionCards(page)).toHaveCount(2);
  await openProfileRow(page, 'Delete account');
  await expect(page.getByRole('alertdialog')).toContainText('1 shared session that you logged');
  await answerDialog(page, 'Delete account');
  await expect(getButton(page, 'Send code')).toBeVisible();
  expect((await dana.pullHistory()).sessions).toEqual([]);
});
