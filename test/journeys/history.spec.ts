import { createDelete } from '../support/apiClient';
import { buildCasualSession } from '../support/apiClientPayloads';
import { signUpAlex, signUpDana } from './accounts';
import {
  answerDialog,
  chooseMenuItem,
  getHeading,
  getSessionCards,
  getText,
  openProfileRow,
  openTab,
  tapButton,
} from './flows';
import { expect, test } from './support/fixtures';

test.describe('History', () => {
  let page;

  test.beforeEach(async ({ server, openDevice }) => {
    const alex = await signUpAlex(server);
    await alex.saveSessionWithDana({ setsWon: 3, setsLost: 1 });
    await alex.saveSession(buildCasualSession(alex.id, [alex.partnerIds[1]], { courtText: 'Gym' }));
    ({ page } = await openDevice({ account: alex }));
    await openTab(page, 'History');
  });

  async function chooseFilter(filterName: string, optionName: string) {
    await tapButton(page, new RegExp(`^Filter by ${filterName}`));
    await page.getByRole('radio', { name: optionName }).click();
  }

  test('heads each month with its totals', async () => {
    await expect(getHeading(page, 'March 2025')).toBeVisible();
    await expect(getText(page, '2 sessions · 3–1')).toBeVisible();
  });

  test('filters by partner', async () => {
    await chooseFilter('partner', 'Marco');
    await expect(getSessionCards(page)).toHaveAccessibleName(/Gym.*with Marco/);
  });

  test('offers to clear filters that match nothing', async () => {
    await chooseFilter('partner', 'Marco');
    await chooseFilter('court', 'Riverside Park');
    await tapButton(page, 'Clear filters');
    await expect(getSessionCards(page)).toHaveCount(2);
  });
});

test('worked case 14: editing only the duration keeps the players and the start', async ({
  server,
  openDevice,
}) => {
  const alex = await signUpAlex(server);
  await alex.saveSession(buildCasualSession(alex.id, alex.partnerIds));
  await alex.saveWrites(createDelete('partners', alex.partnerIds[1]));
  const [original] = (await alex.pullHistory()).sessions;
  const { page } = await openDevice({ account: alex });
  await getSessionCards(page).click();
  await tapButton(page, 'Edit');
  await page.getByRole('radio', { name: '90 min' }).click();
  await tapButton(page, 'Save');
  await expect
    .poll(async () => (await alex.pullHistory()).sessions)
    .toEqual([{ ...original, durationMin: 90, updatedAt: expect.any(String) }]);
});

test('worked case 17: a Los Angeles evening keeps its date and time in Berlin', async ({
  server,
  openDevice,
}) => {
  const alex = await signUpAlex(server);
  await alex.saveSessionWithDana({ startedAt: '2025-01-31T18:30:00-08:00', utcOffsetMin: -480 });
  const { page } = await openDevice({ account: alex, timezoneId: 'Europe/Berlin' });
  await openTab(page, 'History');
  await expect(getHeading(page, 'January 2025')).toBeVisible();
  await expect(getSessionCards(page)).toContainText('Jan 31, 2025 · 6:30 PM');
});

test('the creator deletes a session for everyone', async ({ server, openDevice }) => {
  const dana = await signUpDana(server);
  const alex = await signUpAlex(server);
  await alex.saveSessionWithDana();
  const { page } = await openDevice({ account: alex });
  await getSessionCards(page).click();
  await chooseMenuItem(page, 'Delete session');
  await expect(page.getByRole('alertdialog')).toContainText('for you and Dana');
  await answerDialog(page, 'Delete');
  await expect(getHeading(page, 'No sessions yet')).toBeVisible();
  await expect.poll(async () => (await dana.pullHistory()).sessions).toEqual([]);
});

test.describe('hiding a shared session', () => {
  let alex;
  let device;

  test.beforeEach(async ({ server, openDevice }) => {
    alex = await signUpAlex(server);
    await alex.saveSessionWithDana();
    await alex.saveSessionWithDana({ startedAt: '2025-03-08T17:00:00Z', courtText: 'Gym' });
    device = await openDevice({ account: await signUpDana(server) });
    await tapButton(device.page, /Gym/);
    await chooseMenuItem(device.page, 'Hide from my history');
  });

  test('can be undone from the toast', async () => {
    await answerDialog(device.page, 'Hide this session');
    await expect(getSessionCards(device.page)).toHaveCount(1);
    await tapButton(device.page, 'Undo');
    await expect(getSessionCards(device.page)).toHaveCount(2);
  });

  test('can be restored from Profile', async () => {
    await answerDialog(device.page, 'Hide this session');
    await openProfileRow(device.page, 'Hidden sessions');
    await tapButton(device.page, 'Restore Gym');
    await expect(getHeading(device.page, 'Nothing is hidden')).toBeVisible();
    await device.restartApp();
    await expect(getSessionCards(device.page)).toHaveCount(2);
  });

  test('can cover everything from its creator', async () => {
    await answerDialog(device.page, 'Hide everything from this person');
    await expect(getHeading(device.page, 'No sessions yet')).toBeVisible();
    await openProfileRow(device.page, 'Hidden sessions');
    await expect(device.page.getByRole('button', { name: 'Restore Alex' })).toBeVisible();
  });
});
