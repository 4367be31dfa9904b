import { signUp } from '../support/apiClient';
import {
  getButton,
  getField,
  getHeading,
  getSessionCards,
  logSession,
  openTab,
  tapButton,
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

/** Alex won five round robins in the last week, and lost 1–4 with Zoë 200 days ago. */
async function signUpRegularPlayer(server) {
  const alex = await signUp(server, { displayName: 'Alex' });
  const [zoeId, ...groupIds] = await savePartners(alex, ['Zoë', 'Dana', 'Marco', 'Priya']);
  for (const daysAgo of [2, 3, 4, 5, 6]) await saveRoundRobin(alex, groupIds, daysAgo);
  await saveCasualSession(alex, [zoeId], { daysAgo: 200, setsWon: 1, setsLost: 4 });
  return alex;
}

test('the figures follow the range', async ({ server, openDevice }) => {
  const { page } = await openDevice({ account: await signUpRegularPlayer(server) });

  await openTab(page, 'Stats');
  for (const name of [
    '16–4 sets W–L',
    '80% sets won',
    '6 sessions',
    '1.4 h on court',
    '4 people',
  ]) {
    await expect(getGroup(page, name)).toBeVisible();
  }

  await selectOption(page, '30 days');
  for (const name of [
    '15–0 sets W–L',
    '100% sets won',
    '5 sessions',
    '25 min on court',
    '3 people',
  ]) {
    await expect(getGroup(page, name)).toBeVisible();
  }
  await expect(getButton(page, 'Best together Dana Won 5 of 5 sets')).toBeVisible();
});

test('an empty range offers all time, and the trend’s table lists the empty months', async ({
  server,
  openDevice,
}) => {
  const alex = await signUp(server, { displayName: 'Alex' });
  await saveCasualSession(alex, [], { daysAgo: 400, setsWon: 3, setsLost: 1 });
  const { page } = await openDevice({ account: alex });

  await openTab(page, 'Stats');
  await expect(getHeading(page, 'No sessions in the last year')).toBeVisible();
  await tapButton(page, 'Show all time');
  await tapButton(page, 'Show table');

  const monthRows = getGroup(page, 'Monthly trend').getByRole('group');
  await expect(monthRows.last()).toHaveAccessibleName(/ · 1 session · won 3, lost 1, 75%$/);
  await expect(monthRows.first()).toHaveAccessibleName(/ · 0 sessions · no sets$/);
});

test('the chart steps from the last month played to an empty one', async ({
  server,
  openDevice,
}) => {
  const alex = await signUp(server, { displayName: 'Alex' });
  await saveCasualSession(alex, [], { daysAgo: 100 });
  const { page } = await openDevice({ account: alex });
  const trend = getGroup(page, 'Monthly trend');

  await openTab(page, 'Stats');
  await expect(trend).toContainText('1 session · no sets');
  await expect(getButton(trend, 'Previous month')).toBeDisabled();

  await tapButton(trend, 'Next month');
  await expect(trend).toContainText('No sessions');
});

test('a session logged offline counts at once', async ({ server, openDevice }) => {
  const device = await openDevice({ account: await signUpRegularPlayer(server) });
  const { page } = device;
  await openTab(page, 'Stats');
  await expect(getGroup(page, '6 sessions')).toBeVisible();

  await device.setOffline(true);
  await openTab(page, 'Home');
  await logSession(page, { partners: ['Priya'] });
  await openTab(page, 'Stats');

  await expect(getGroup(page, '7 sessions')).toBeVisible();
  await expect(getPersonRows(page).first()).toHaveAccessibleName('1 Priya 6 sessions');
});

test('“See all” sorts by a record', async ({ server, openDevice }) => {
  const { page } = await openDevice({ account: await signUpRegularPlayer(server) });

  await openPeople(page);
  await selectOption(page, 'Against');
  await expect(getPersonRows(page).first()).toHaveAccessibleName(
    '1 Dana 10 sets 10–0 · you won 100%',
  );
});

test('“See all” finds a name typed without its accent', async ({ server, openDevice }) => {
  const { page } = await openDevice({ account: await signUpRegularPlayer(server) });

  await openPeople(page);
  await getField(page, 'Search people').fill(' zoe');
  await expectPersonRows(page, ['Zoë 1 session']);
});

test('a Person shows the records and sessions', async ({ server, openDevice }) => {
  const { page } = await openDevice({ account: await signUpRegularPlayer(server) });

  await openTab(page, 'Stats');
  await getPersonRow(page, 'Marco 5 sessions').click();

  await expect(getGroup(page, '#2 partner')).toBeVisible();
  await expect(getGroup(page, 'On the same side: won 5, lost 0, 100%')).toBeVisible();
  await expect(getGroup(page, 'Against each other: won 10, lost 0, 100%')).toBeVisible();
  await expect(getGroup(page, 'Won 11 to 7')).toHaveCount(5);
  await expect(getGroup(page, 'Usual court: Riverside Park')).toBeVisible();
  await expect(getSessionCards(page)).toHaveCount(5);
});

test('a Person starts a session with them picked', async ({ server, openDevice }) => {
  const { page } = await openDevice({ account: await signUpRegularPlayer(server) });

  await openTab(page, 'Stats');
  await getPersonRow(page, 'Marco 5 sessions').click();
  await tapButton(page, 'Log session with Marco');
  await expect(page.getByRole('checkbox', { name: 'Marco', exact: true })).toBeChecked();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Stats, People and Person are accessible in ${colorScheme} mode`, async ({
    server,
    openDevice,
  }) => {
    const account = await signUpRegularPlayer(server);
    const { page } = await openDevice({
      account,
      colorScheme,
      viewport: { width: 320, height: 1600 },
    });

    await openTab(page, 'Stats');
    await expect(getGroup(page, '6 sessions')).toBeVisible();
    await expectAccessible(page);
    await tapButton(page, 'Show table');
    await expectAccessible(page);
    await openPeople(page);
    await expectAccessible(page);
    await getPersonRow(page, 'Dana 5 sessions').click();
    await expectAccessible(page);
  });
}
