import { signUp } from '../support/apiClient';
import {
  answerDialog,
  chooseMenuItem,
  getButton,
  getHeading,
  getSessionCards,
  getText,
  openTab,
  submitNewPartner,
  tapButton,
  waitForSheetClosed,
} from './flows';
import {
  expectPersonRows,
  getGroup,
  getPersonRow,
  getPersonRows,
  openPeople,
  saveCasualSession,
  savePartners,
  saveRoundRobin,
  selectOption,
} from './statsFlows';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

/** Dana has logged one session with Alex and her partner Marco. */
async function signUpAlexAndDana(server) {
  const alex = await signUp(server, { displayName: 'Alex' });
  const dana = await signUp(server, { displayName: 'Dana' });
  const partnerIds = await savePartners(dana, [{ name: 'Alex', email: alex.email }, 'Marco']);
  await saveCasualSession(dana, partnerIds, { daysAgo: 3 });
  return { alex, dana };
}

test('two players who take turns logging a group of four each end with three people', async ({
  server,
  openDevice,
}) => {
  const alex = await signUp(server, { displayName: 'Alex' });
  const dana = await signUp(server, { displayName: 'Dana' });
  const players = [
    { account: alex, other: { name: 'Dana', email: dana.email }, daysAgo: 9 },
    { account: dana, other: { name: 'Alex', email: alex.email }, daysAgo: 2 },
  ];
  for (const { account, other, daysAgo } of players) {
    await saveRoundRobin(account, await savePartners(account, [other, 'Marco', 'Priya']), daysAgo);
  }

  for (const { account, other } of players) {
    const { page } = await openDevice({ account });
    await openTab(page, 'Stats');
    await tapButton(page, 'Review 2 matching names');
    await expect(getPersonRows(page)).toHaveCount(5);

    await expect(getText(page, 'Two people named Marco')).toBeVisible();
    await tapButton(page, 'Same person');
    await getPersonRow(page, `Priya 1 session ${other.name}’s partner`).click();
    await tapButton(page, 'Same person');
    await expect(getGroup(page, '2 sessions')).toBeVisible();
    await tapButton(page, 'Back');

    await expectPersonRows(page, [
      `${other.name} 2 sessions`,
      'Marco 2 sessions',
      'Priya 2 sessions',
    ]);
  }
});

test('people with different names can be joined, synced and separated again', async ({
  server,
  openDevice,
}) => {
  const { alex } = await signUpAlexAndDana(server);
  await saveCasualSession(alex, await savePartners(alex, ['Coach']));
  const { page } = await openDevice({ account: alex });

  await openPeople(page);
  await getPersonRow(page, 'Marco 1 session Dana’s partner').click();
  await chooseMenuItem(page, /^Same person as…/);
  await selectOption(page, 'Coach');
  await waitForSheetClosed(page);
  await expect(getHeading(page, 'Coach')).toBeVisible();
  await expect(getSessionCards(page)).toHaveCount(2);
  await expect.poll(async () => (await alex.pullHistory()).personAliases).toHaveLength(1);

  await tapButton(page, 'Separate Marco. From Dana’s sessions');
  await tapButton(page, 'Back');
  await expectPersonRows(page, [
    'Coach 1 session',
    'Dana 1 session',
    'Marco 1 session Dana’s partner',
  ]);
});

test('History’s partner filter uses the joined identity', async ({ server, openDevice }) => {
  const { alex } = await signUpAlexAndDana(server);
  await saveCasualSession(alex, await savePartners(alex, ['Marco']));
  await saveCasualSession(alex, [], { daysAgo: 5 });
  const { page } = await openDevice({ account: alex });
  await openPeople(page);
  await tapButton(page, 'Same person');
  await tapButton(page, 'Back');

  await openTab(page, 'History');
  await tapButton(page, /^Filter by partner/);
  await page.getByRole('radio', { name: 'Marco' }).click();
  await waitForSheetClosed(page);

  await expect(getSessionCards(page)).toHaveCount(2);
});

test('one tap adds a player from a shared session as a linked partner, with no contact', async ({
  server,
  openDevice,
}) => {
  const { alex, dana } = await signUpAlexAndDana(server);
  const { page } = await openDevice({ account: alex });
  await openTab(page, 'Stats');
  await getPersonRow(page, 'Dana 1 session').click();

  await tapButton(page, 'Add as partner');

  await expect(getButton(page, 'Add as partner')).toBeHidden();
  await expect
    .poll(async () => (await alex.pullHistory()).partners)
    .toMatchObject([{ name: 'Dana', linkedUserId: dana.id, email: null, phone: null }]);
});

test('logging offline with another player’s partner keeps one row for them', async ({
  server,
  openDevice,
}) => {
  const { alex } = await signUpAlexAndDana(server);
  const device = await openDevice({ account: alex });
  const { page } = device;
  await openTab(page, 'Stats');
  await getPersonRow(page, 'Marco 1 session Dana’s partner').click();
  await device.setOffline(true);

  await tapButton(page, 'Log session with Marco');
  await tapButton(page, 'Save');

  await openPeople(page);
  await expectPersonRows(page, ['Dana 1 session', 'Marco 2 sessions']);
});

test('joining a partner to the account of that name gives it their past sessions', async ({
  server,
  openDevice,
}) => {
  const { alex, dana } = await signUpAlexAndDana(server);
  await saveCasualSession(alex, await savePartners(alex, ['Dana']));
  const { page } = await openDevice({ account: alex });
  await openPeople(page);
  await expectAccessible(page);

  await tapButton(page, 'Same person');
  await answerDialog(page, 'Join and share');

  await expectPersonRows(page, ['Dana 2 sessions', 'Marco 1 session Dana’s partner']);
  await expect.poll(async () => (await dana.pullHistory()).sessions).toHaveLength(2);
});

test('someone whose name another partner has is added under a different name', async ({
  server,
  openDevice,
}) => {
  const { alex } = await signUpAlexAndDana(server);
  await savePartners(alex, ['Marco']);
  const { page } = await openDevice({ account: alex });
  await openTab(page, 'Stats');
  await getPersonRow(page, 'Marco 1 session Dana’s partner').click();

  await tapButton(page, 'Add as partner');
  await answerDialog(page, 'Someone else');
  await submitNewPartner(page, 'Marco R.');
  await waitForSheetClosed(page);

  await expect(getHeading(page, 'Marco R.')).toBeVisible();
  await expect(getSessionCards(page)).toHaveCount(1);
});
