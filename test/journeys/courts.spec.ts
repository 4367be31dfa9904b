import { signUp } from '../support/apiClient';
import { getButton } from './flows';
import { expectAccessible } from './support/accessibility';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend({
  async player({ server }, runTest) {
    await runTest(await signUp(server, { displayName: 'Alex' }));
  },
  async device({ player, openDevice }, runTest) {
    await runTest(await openDevice({ account: player }));
  },
});

const getCourtRow = (page, name: string) => page.getByRole('button', { name: `${name} ·` });
const getNearMe = (page) => page.getByRole('checkbox', { name: 'Near me' });
const getField = (page, name: string) => page.getByRole('textbox', { name });
const openCourtsTab = (page) => page.getByRole('tab', { name: 'Courts' }).click();
const searchCourts = (page, text: string) => getField(page, 'Search by town or court').fill(text);

async function startSuggestion(page) {
  await getButton(page, 'Suggest a court').click();
  await getField(page, 'Court name').fill('Walnut Barn');
  await getField(page, 'Address').fill('7 Walnut Lane, Rochester, IL');
}

test('acceptance 11: Book opens the link, and a court without one has no Book button', async ({
  device,
}) => {
  const { page } = device;
  await openCourtsTab(page);
  await searchCourts(page, 'Springfield, IL');

  const openedUrl = await device.captureOpenedUrl(() =>
    getButton(page, 'Book Eastside Rec Center').click(),
  );

  expect(openedUrl).toBe('https://example.com/book/eastside');
  await expect(getCourtRow(page, 'Riverside Park')).toBeVisible();
  await expect(getButton(page, 'Book Riverside Park')).toHaveCount(0);
  await expectAccessible(page);
});

test('acceptance 12: with location denied, Near me is disabled and text search works', async ({
  device,
}) => {
  const { page } = device;
  await device.updateState({ isLocationDenied: true });
  await openCourtsTab(page);

  await searchCourts(page, 'Springfield');

  await expect(getNearMe(page)).toBeDisabled();
  await expect(getCourtRow(page, 'Riverside Park')).toBeVisible();
  await expectAccessible(page);
});

for (const [locale, expectedDistance] of [
  ['en-US', '0.6 mi'],
  ['en-CA', '0.9 km'],
]) {
  test(`Near me lists the nearest court first, ${expectedDistance} away in ${locale}`, async ({
    player,
    openDevice,
  }) => {
    const { page } = await openDevice({ account: player, locale });
    await openCourtsTab(page);

    await getNearMe(page).click();

    await expect(
      page.getByRole('button', { name: 'Springfield, IL' }).first(),
    ).toHaveAccessibleName(
      `Riverside Park · 400 Heron Drive, Springfield, IL · ${expectedDistance} · 6 courts · Outdoor`,
    );
  });
}

test('Log session here saves a session at that directory court', async ({
  server,
  player,
  device: { page },
}) => {
  const court = await server.database.Court.findOne({ where: { name: 'The Dink House' } });
  await openCourtsTab(page);
  await searchCourts(page, 'dink house');
  await getCourtRow(page, court.name).click();
  await expect(getButton(page, 'Log session here')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Log session here').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await player.pullHistory()).sessions)
    .toMatchObject([{ courtId: court.id, courtName: court.name }]);
});

test('offline, Courts shows recent courts, and the search resumes on reconnecting', async ({
  device,
}) => {
  const { page } = device;
  await openCourtsTab(page);
  await searchCourts(page, 'maple');
  await getCourtRow(page, 'Maple Grove Park').click();
  await device.setOffline(true);
  await getButton(page, 'Log session here').click();
  await getButton(page, 'Save').click();

  await openCourtsTab(page);
  await searchCourts(page, 'Peoria');

  await expect(page.getByText('Offline – showing recent courts')).toBeVisible();
  await expect(getButton(page, 'Log a session at Maple Grove Park')).toBeVisible();
  await expectAccessible(page);

  await device.setOffline(false);

  await expect(getCourtRow(page, 'Bluff Top Park')).toBeVisible();
});

test('a failed search can be tried again', async ({ device: { page } }) => {
  const errorBody = { error: 'unavailable', message: 'Try again in a moment.' };
  await page.route('**/api/courts?*', (route) => route.fulfill({ status: 503, json: errorBody }));
  await openCourtsTab(page);
  await searchCourts(page, 'Peoria');
  await expect(page.getByText('Couldn’t search courts')).toBeVisible();
  await page.unrouteAll();

  await getButton(page, 'Try again').click();

  await expect(getCourtRow(page, 'Bluff Top Park')).toBeVisible();
});

test('a suggested court appears as pending in the search that had missed it', async ({
  device: { page },
}) => {
  await openCourtsTab(page);
  await searchCourts(page, 'walnut');
  await expect(page.getByText('No courts found')).toBeVisible();

  await startSuggestion(page);
  await page.getByRole('combobox', { name: 'Court type' }).selectOption('indoor');
  await getButton(page, 'Send suggestion').click();
  await expect(page.getByText('Pending review')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getCourtRow(page, 'Walnut Barn')).toHaveAccessibleName(/Pending · Indoor$/);
});

test('a suggestion with an http link is refused beside that field', async ({
  device: { page },
}) => {
  await openCourtsTab(page);
  await startSuggestion(page);
  await getField(page, 'Booking link').fill('http://example.com/book');

  await getButton(page, 'Send suggestion').click();

  await expect(page.getByText('Enter a full link that starts with https://')).toBeVisible();
  await expect(getField(page, 'Booking link')).toBeFocused();
  await expectAccessible(page);
});

test('a suggestion that cannot be sent keeps its input, and closing asks first', async ({
  device,
}) => {
  const { page } = device;
  await openCourtsTab(page);
  await startSuggestion(page);
  await device.setOffline(true);

  await getButton(page, 'Send suggestion').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Court name')).toHaveValue('Walnut Barn');
});
