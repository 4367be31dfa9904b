import { DANA_EMAIL, PARTNER_NAMES, signUpAlex, signUpDana } from './accounts';
import {
  addPartnerInPlace,
  answerDialog,
  expectStats,
  getButton,
  getField,
  getHeading,
  getMatches,
  getSessionCards,
  getStandingRows,
  logSession,
  openTab,
  readLabels,
  scoreFirstRound,
  startRoundRobin,
  tapButton,
} from './flows';
import { expect, test } from './support/fixtures';

test('one player logs a round robin and an offline session, and a later partner gets both', async ({
  openDevice,
}) => {
  const alex = await openDevice();
  await alex.signIn('alex@example.com', 'Alex');
  await tapButton(alex.page, 'Start round robin');
  await addPartnerInPlace(alex.page, 'Dana', DANA_EMAIL);
  await addPartnerInPlace(alex.page, 'Marco');
  await addPartnerInPlace(alex.page, 'Priya');
  await tapButton(alex.page, 'Start');
  await scoreFirstRound(alex.page);
  await expect(getStandingRows(alex.page).first()).toHaveAccessibleName(/^Rank 1: Dana/);
  await tapButton(alex.page, 'Finish');
  await expect(getHeading(alex.page, 'Dana wins')).toBeVisible();
  await tapButton(alex.page, 'Back');
  await alex.setOffline(true);
  await logSession(alex.page, { partners: ['Dana'] });
  await alex.setOffline(false);
  await expect(getButton(alex.page, /Not synced/)).toHaveCount(0);

  const dana = await openDevice();
  await dana.signIn(DANA_EMAIL, 'Dana');
  await expectStats(dana.page, { sessions: '2 sessions', sets: '2–1' });
  await openTab(dana.page, 'History');
  await expect(getButton(dana.page, /Logged by Alex/)).toHaveCount(2);
  await tapButton(dana.page, /^Round robin: /);
  await expect(getMatches(dana.page)).toHaveCount(3);
  await expect(getButton(dana.page, /^Match \d/)).toHaveCount(0);
});

test('acceptance 1: a new account has an empty Home and empty Stats', async ({ openDevice }) => {
  const device = await openDevice();
  await device.signIn('alex@example.com', 'Alex');
  await expect(getHeading(device.page, 'No sessions yet')).toBeVisible();
  await openTab(device.page, 'Stats');
  await expect(getHeading(device.page, 'Stats')).toBeVisible();
  await expect(getHeading(device.page, 'No sessions yet')).toBeVisible();
});

test('acceptance 2: four players get three doubles matches', async ({ server, openDevice }) => {
  const { page } = await openDevice({ account: await signUpAlex(server) });
  await startRoundRobin(page, PARTNER_NAMES);
  expect(await readLabels(getMatches(page))).toEqual([
    'Match 1: You & Dana vs Marco & Priya',
    'Match 2: You & Marco vs Dana & Priya',
    'Match 3: You & Priya vs Dana & Marco',
  ]);
});

test('acceptance 3: three players get three singles matches and sit out once each', async ({
  server,
  openDevice,
}) => {
  const { page } = await openDevice({ account: await signUpAlex(server) });
  await startRoundRobin(page, ['Dana', 'Marco']);
  expect(await readLabels(getMatches(page))).toEqual([
    'Match 1: You vs Dana · Marco sits out',
    'Match 2: You vs Marco · Dana sits out',
    'Match 3: Dana vs Marco · You sit out',
  ]);
});

test('acceptance 4: a score of 11–11 is blocked with an error', async ({ server, openDevice }) => {
  const { page } = await openDevice({ account: await signUpAlex(server) });
  await startRoundRobin(page, PARTNER_NAMES);
  await tapButton(page, 'Winner of match 1: You & Dana');
  await tapButton(page, 'Type scores');
  await getField(page, 'Score for You & Dana').fill('11');
  await getField(page, 'Score for Marco & Priya').fill('11');
  await tapButton(page, 'Save score');
  await expect(page.getByRole('alert')).toHaveText('Scores can’t be equal. One side has to win.');
  await tapButton(page, 'Close');
  await answerDialog(page, 'Discard');
  await expect(getHeading(page, 'Matches · 0 of 3')).toBeVisible();
});

test('acceptance 5: a finished round robin reaches History and Stats', async ({
  server,
  openDevice,
}) => {
  const { page } = await openDevice({ account: await signUpAlex(server) });
  await startRoundRobin(page, PARTNER_NAMES);
  await scoreFirstRound(page);
  await tapButton(page, 'Finish');
  await expect(getHeading(page, 'Final standings')).toBeVisible();
  await tapButton(page, 'Back');
  await openTab(page, 'History');
  await expect(getSessionCards(page)).toHaveAccessibleName(/^Round robin.*won 2, lost 1.*3rd of 4/);
  await expectStats(page, { sessions: '1 session', sets: '2–1' });
});

test('acceptance 6: a casual session reaches History and raises the count by one', async ({
  server,
  openDevice,
}) => {
  const { page } = await openDevice({ account: await signUpAlex(server) });
  await expect(page.getByRole('group', { name: '0 sessions this month' })).toBeVisible();
  await logSession(page, { court: 'Behind the school', partners: ['Dana'] });
  await openTab(page, 'History');
  await expect(getSessionCards(page)).toHaveAccessibleName(/Behind the school.* 1 h with Dana/);
  await expectStats(page, { sessions: '1 session' });
});

test('acceptance 7: a linked partner sees the session, read-only', async ({
  server,
  openDevice,
}) => {
  const danaAccount = await signUpDana(server);
  const alex = await openDevice({ account: await signUpAlex(server) });
  await logSession(alex.page, { partners: ['Dana'] });
  await expect(getButton(alex.page, /Not synced/)).toHaveCount(0);

  const { page } = await openDevice({ account: danaAccount });
  await openTab(page, 'History');
  await tapButton(page, /Logged by Alex/);
  await tapButton(page, 'More options');
  const menuItems = page.getByRole('dialog').getByRole('button', { name: /session|history/ });
  await expect(menuItems).toHaveAccessibleName('Hide from my history');
});

test('acceptance 8: a partner who signs up later gets both past sessions', async ({
  server,
  openDevice,
}) => {
  const alex = await signUpAlex(server);
  await alex.saveSessionWithDana();
  await alex.saveSessionWithDana({ startedAt: '2025-03-08T17:00:00Z' });
  const device = await openDevice();
  await device.signIn(DANA_EMAIL, 'Dana');
  await expect(device.page.getByText('2 sessions were waiting for you')).toBeVisible();
  await openTab(device.page, 'Stats');
  await device.page.getByRole('radio', { name: 'All' }).click();
  await expectStats(device.page, { sessions: '2 sessions' });
});

test('acceptance 9: an offline session is "Not synced" until the connection returns', async ({
  server,
  openDevice,
}) => {
  const alex = await signUpAlex(server);
  const device = await openDevice({ account: alex });
  await device.setOffline(true);
  await logSession(device.page);
  await expect(getSessionCards(device.page)).toContainText('Not synced');
  await device.setOffline(false);
  await expect(getSessionCards(device.page)).not.toContainText('Not synced');
  expect((await alex.pullHistory()).sessions).toHaveLength(1);
});
