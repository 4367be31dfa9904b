import { createPut } from '../support/apiClient';
import { buildPartner } from '../support/apiClientPayloads';
import { signUpAlex, signUpDana } from './accounts';
import {
  addPartnerInPlace,
  answerDialog,
  chooseMenuItem,
  getButton,
  getField,
  getSessionCards,
  getText,
  openProfileRow,
  submitNewPartner,
  tapButton,
} from './flows';
import { expect, test } from './support/fixtures';

test.describe('Partners', () => {
  let alex;
  let dana;
  let device;
  let page;

  const countDanaSessions = async () => (await dana.pullHistory()).sessions.length;
  const listPartnerEmails = async () =>
    (await alex.pullHistory()).partners.map(({ email }) => email);

  test.beforeEach(async ({ server, openDevice }) => {
    dana = await signUpDana(server);
    alex = await signUpAlex(server);
    await alex.saveSessionWithDana();
    device = await openDevice({ account: alex });
    page = device.page;
    await openProfileRow(page, 'Partners');
    await expect(getButton(page, /^Dana/)).toContainText('Linked');
  });

  test('shows each refused value beside its field', async () => {
    await tapButton(page, 'New partner');
    for (const [name, email, expectedError] of [
      [' DANA ', '', 'You already have a partner named DANA.'],
      ['Sam', 'Alex@Example.com', 'That’s your own e-mail.'],
      ['Sam', 'sam@example', 'Enter an e-mail like name@example.com.'],
    ]) {
      await submitNewPartner(page, name, email);
      await expect(page.getByRole('alert')).toHaveText(expectedError);
    }
  });

  test('stores a local phone number in E.164', async () => {
    await tapButton(page, /^Marco.*so they get the credit/);
    await getField(page, 'Phone (optional)').fill('(217) 555-0142');
    await tapButton(page, 'Save');
    await expect(getButton(page, /^Marco/)).toContainText('+12175550142');
  });

  test('invites through the share sheet', async () => {
    await tapButton(page, /^Marco/);
    await tapButton(page, 'Invite');
    expect(await device.takeSharedText()).toMatch(/^Hi Marco! .*Dinkbook/);
  });

  for (const [answer, expectedSessionCount] of [
    ['Yes, same person', 1],
    ['No, someone else', 0],
  ]) {
    test(`a changed e-mail with "${answer}" leaves the linked account ${expectedSessionCount} sessions`, async () => {
      await tapButton(page, /^Dana/);
      await getField(page, 'E-mail (optional)').fill('other@example.com');
      await tapButton(page, 'Save');
      await answerDialog(page, answer);
      await expect.poll(listPartnerEmails).toContain('other@example.com');
      expect(await countDanaSessions()).toBe(expectedSessionCount);
    });
  }

  for (const [answer, expectedSessionCount] of [
    ['Delete', 1],
    ['This was the wrong person', 0],
  ]) {
    test(`a deletion with "${answer}" leaves the linked account ${expectedSessionCount} sessions`, async () => {
      await tapButton(page, /^Dana/);
      await tapButton(page, 'Delete partner');
      await answerDialog(page, answer);
      await expect.poll(listPartnerEmails).toHaveLength(2);
      expect(await countDanaSessions()).toBe(expectedSessionCount);
      await device.restartApp();
      await expect(getSessionCards(page)).toHaveAccessibleName(/with Former partner/);
    });
  }
});

test('a partner editor opened above another shows its own partner', async ({
  server,
  openDevice,
}) => {
  const alex = await signUpAlex(server);
  await alex.saveFinishedRoundRobin();
  const { page } = await openDevice({ account: alex });
  await openProfileRow(page, 'Partners');
  for (const name of [/^Dana/, 'See stats', /^Round robin: /, '2 Marco'])
    await tapButton(page, name);
  await chooseMenuItem(page, /^Edit partner/);
  await expect(getField(page, 'Name')).toHaveValue('Marco');
});

test.describe('worked case 13: a partner name that another device added first', () => {
  let alex;
  let page;

  const listPlayerNames = async () =>
    (await alex.pullHistory()).sessions.flatMap(({ players }) => players.map(({ name }) => name));

  test.beforeEach(async ({ server, openDevice }) => {
    alex = await signUpAlex(server);
    const device = await openDevice({ account: alex });
    page = device.page;
    await expect(getText(page, 'No sessions yet')).toBeVisible();
    await device.setOffline(true);
    await alex.saveWrites(createPut('partners', buildPartner({ name: 'Sam' })));
    await tapButton(page, 'Log session');
    await addPartnerInPlace(page, 'sam');
    await tapButton(page, 'Save');
    await expect(getSessionCards(page)).toHaveCount(1);
    await device.setOffline(false);
    await tapButton(page, 'Review');
  });

  test('is fixed by using the existing partner', async () => {
    await tapButton(page, 'Use the existing partner');
    await expect(getText(page, 'Everything is synced')).toBeVisible();
    expect(await listPlayerNames()).toEqual(['Alex', 'Sam']);
  });

  test('is fixed by renaming', async () => {
    await tapButton(page, 'Rename');
    await getField(page, 'Name').fill('Sam B');
    await tapButton(page, 'Save');
    await expect(getText(page, 'Everything is synced')).toBeVisible();
    expect(await listPlayerNames()).toEqual(['Alex', 'Sam B']);
  });
});
