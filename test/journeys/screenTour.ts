import type { Page } from '@playwright/test';

import {
  answerDialog,
  getButton,
  getField,
  getHeading,
  openTab,
  tapButton,
  waitForSheetClosed,
} from './flows';

type InspectScreen = (screenName: string) => Promise<void>;

async function pickFirstPartners(page: Page, count: number) {
  const group = page.getByRole('group', { name: 'Partners' });
  for (let index = 0; index < count; index++) {
    await group.getByRole('checkbox', { checked: false }).first().click();
  }
}

async function closeSheet(page: Page) {
  await tapButton(page.getByRole('dialog'), 'Close');
  await waitForSheetClosed(page);
}

/** Starts at Welcome and ends at the empty Courts tab of a new account. */
export async function visitSignUpScreens(page: Page, mail, inspectScreen: InspectScreen) {
  const email = 'a.newcomer.with.a.long.address@example.com';
  await getField(page, 'E-mail').waitFor();
  await inspectScreen('welcome');
  await getField(page, 'E-mail').fill(email);
  await tapButton(page, 'Send code');
  await getField(page, 'Code').fill('123');
  await inspectScreen('code');
  await getField(page, 'Code').fill(mail.getLatestCode(email));
  await getField(page, 'Your name').fill('Noor');
  await inspectScreen('first-run');
  await tapButton(page, 'Continue');
  await getHeading(page, 'No sessions yet').waitFor();
  for (const tabName of ['Home', 'History', 'Stats', 'Courts']) {
    await openTab(page, tabName);
    await inspectScreen(`empty-${tabName.toLowerCase()}`);
  }
}

/** Starts and ends at Home. The account needs three partners. */
export async function visitRoundRobinScreens(page: Page, inspectScreen: InspectScreen) {
  await tapButton(page, 'Start round robin');
  await pickFirstPartners(page, 3);
  await inspectScreen('new-round-robin');
  await tapButton(page, 'Start');
  await getHeading(page, 'Standings').waitFor();
  await inspectScreen('live-unscored');
  for (const losingScore of ['7', '9']) {
    await getButton(page, /^Winner of match /)
      .first()
      .click();
    await tapButton(page, losingScore);
    await waitForSheetClosed(page);
  }
  await inspectScreen('live');
  await tapButton(page, 'Finish');
  await inspectScreen('abandon-dialog');
  await answerDialog(page, 'Keep playing');
  await tapButton(page, 'Back');
  await inspectScreen('home');
  await tapButton(page, 'Resume');
  await getButton(page, /^Winner of match /)
    .last()
    .click();
  await tapButton(page, 'Type scores');
  await tapButton(page, 'Save score');
  await inspectScreen('typed-score');
  await tapButton(page, 'Use the number pad');
  await inspectScreen('score');
  await tapButton(page, '6');
  await waitForSheetClosed(page);
  await inspectScreen('live-complete');
  await tapButton(page, 'Finish');
  await getHeading(page, 'Final standings').waitFor();
  await inspectScreen('result');
  await tapButton(page, 'Back');
}

/** Starts and ends at Home. The account needs three partners. */
export async function visitSessionScreens(page: Page, inspectScreen: InspectScreen) {
  await tapButton(page, 'Log session');
  await pickFirstPartners(page, 2);
  await inspectScreen('log-session');
  await tapButton(page, 'One more set won');
  await page.getByRole('group', { name: 'Opponents' }).getByRole('checkbox').first().click();
  await inspectScreen('log-session-sets');
  await getField(page, 'Court').fill('Park');
  await getButton(page, /^Maple Grove Park/).waitFor();
  await inspectScreen('log-session-search');
  await tapButton(page, /^Maple Grove Park/);
  await tapButton(page, 'Save');
  await getButton(page, /^Session: /)
    .first()
    .click();
  await inspectScreen('session');
  await tapButton(page, 'More options');
  await inspectScreen('session-menu');
  await closeSheet(page);
  await tapButton(page, 'Back');
  await openTab(page, 'History');
  await inspectScreen('history');
  await tapButton(page, /^Filter by partner/);
  await inspectScreen('history-filter');
  await closeSheet(page);
  await openTab(page, 'Home');
}

/** Starts and ends at Home. */
export async function visitProfileScreens(page: Page, inspectScreen: InspectScreen) {
  await tapButton(page, 'Profile');
  await inspectScreen('profile');
  for (const title of ['E-mail', 'Phone', 'Hidden sessions', 'Sync', 'Privacy']) {
    await tapButton(page, new RegExp(`^${title}`));
    await inspectScreen(title.toLowerCase().replace(' ', '-'));
    await tapButton(page, 'Back');
  }
  await tapButton(page, /^Partners/);
  await inspectScreen('partners');
  await tapButton(page, 'New partner');
  await tapButton(page, 'Add partner');
  await inspectScreen('new-partner');
  await closeSheet(page);
  await getButton(page, /so they get the credit/)
    .first()
    .click();
  await inspectScreen('partner');
  for (let depth = 0; depth < 3; depth++) await tapButton(page, 'Back');
}
