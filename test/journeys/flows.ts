import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

export const getButton = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const getField = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

export const getHeading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

/** Skips the screens and tabs that stay mounted behind the current one. */
export const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export const getSessionCards = (page: Page) => getButton(page, /^(Session|Round robin): /);

export const getStandingRows = (page: Page) =>
  page.getByLabel(/^Rank \d: /).filter({ visible: true });

export const readLabels = (locator: Locator) =>
  locator.evaluateAll((elements) => elements.map((element) => element.ariaLabel));

export const tapButton = (scope: Scope, name: string | RegExp) => getButton(scope, name).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const waitForSheetClosed = (page: Page) => expect(page.getByRole('dialog')).toHaveCount(0);

export const answerDialog = (page: Page, label: string) =>
  tapButton(page.getByRole('alertdialog'), label);

export async function chooseMenuItem(page: Page, label: string | RegExp) {
  await tapButton(page, 'More options');
  await tapButton(page.getByRole('dialog'), label);
}

export async function openProfileRow(page: Page, title: string) {
  await tapButton(page, 'Profile');
  await tapButton(page, new RegExp(`^${title}`));
}

export async function togglePartners(page: Page, names: string[], groupName = 'Partners') {
  const group = page.getByRole('group', { name: groupName });
  for (const name of names) await group.getByRole('checkbox', { name, exact: true }).click();
}

/** Fills and submits the open "New partner" sheet. */
export async function submitNewPartner(page: Page, name: string, email = '') {
  await getField(page, 'Name').fill(name);
  await getField(page, 'E-mail (optional)').fill(email);
  await tapButton(page, 'Add partner');
}

/** Adds a partner from Log session or New round robin. */
export async function addPartnerInPlace(page: Page, name: string, email?: string) {
  await tapButton(page, 'Add new');
  await submitNewPartner(page, name, email);
  await waitForSheetClosed(page);
}

/** Starts and ends at Home. */
export async function logSession(page: Page, { court = '', partners = [] as string[] } = {}) {
  await tapButton(page, 'Log session');
  await togglePartners(page, partners);
  await getField(page, 'Court').fill(court);
  await tapButton(page, 'Save');
  await expect(getHeading(page, 'Recent')).toBeVisible();
}

/** Starts at Home and ends at the running round robin. */
export async function startRoundRobin(page: Page, partners: string[]) {
  await tapButton(page, 'Start round robin');
  await togglePartners(page, partners);
  await tapButton(page, 'Start');
  await expect(getHeading(page, 'Standings')).toBeVisible();
}

export async function scoreMatch(page: Page, order: number, winners: string, losingScore: number) {
  await tapButton(page, `Winner of match ${order}: ${winners}`);
  await tapButton(page.getByRole('dialog'), String(losingScore));
  await waitForSheetClosed(page);
}

/** Scores 11–7, 11–9 and 6–11 for You, Dana, Marco and Priya, picked in that order. */
export async function scoreFirstRound(page: Page) {
  await scoreMatch(page, 1, 'You & Dana', 7);
  await scoreMatch(page, 2, 'You & Marco', 9);
  await scoreMatch(page, 3, 'Dana & Marco', 6);
}

export const getMatches = (page: Page) => page.getByLabel(/^Match \d+: /).filter({ visible: true });

export async function expectStats(page: Page, expected: { sessions: string; sets?: string }) {
  await openTab(page, 'Stats');
  await expect(page.getByRole('group', { name: expected.sessions, exact: true })).toBeVisible();
  if (expected.sets)
    await expect(getText(page, new RegExp(`^${expected.sets}$`)).first()).toBeVisible();
}
