import { randomUUID } from 'node:crypto';

import { addRound, correctScore } from '@dinkbook/core';

import { createPut } from '../support/apiClient';
import { buildPartner, buildRoundRobin } from '../support/apiClientPayloads';
import { PARTNER_NAMES, signUpAlex, signUpDana } from './accounts';
import {
  answerDialog,
  expectStats,
  getButton,
  getHeading,
  getMatches,
  getSessionCards,
  getStandingRows,
  getText,
  readLabels,
  scoreFirstRound,
  scoreMatch,
  startRoundRobin,
  tapButton,
  togglePartners,
} from './flows';
import { expect, test } from './support/fixtures';

test('the last group takes 2 taps to start, 2 a score and 9 to the saved result', async ({
  server,
  openDevice,
}) => {
  const alex = await signUpAlex(server);
  await alex.saveFinishedRoundRobin();
  const device = await openDevice({ account: alex });
  const { page } = device;
  const tapCounts = [
    await device.countTaps(async () => {
      await tapButton(page, 'Start round robin');
      await tapButton(page, /^Start with the last group/);
    }),
    await device.countTaps(() => scoreMatch(page, 1, 'You & Dana', 7)),
    await device.countTaps(() => scoreMatch(page, 2, 'You & Marco', 9)),
    await device.countTaps(() => scoreMatch(page, 3, 'Dana & Marco', 6)),
    await device.countTaps(() => tapButton(page, 'Finish')),
  ];
  await expect(getHeading(page, 'Dana wins')).toBeVisible();
  expect(tapCounts).toEqual([2, 2, 2, 2, 1]);
});

test('Start is blocked with its reason for two players and for five', async ({
  server,
  openDevice,
}) => {
  const alex = await signUpAlex(server);
  await alex.saveWrites(createPut('partners', buildPartner({ name: 'Sam' })));
  const { page } = await openDevice({ account: alex });
  await tapButton(page, 'Start round robin');
  await togglePartners(page, ['Sam']);
  await expect(getText(page, 'takes 3 or 4 players. Pick 1 or 2 more.')).toBeVisible();
  await expect(getButton(page, 'Start')).toBeDisabled();
  await togglePartners(page, PARTNER_NAMES);
  await expect(getText(page, 'takes 3 or 4 players. Remove 1.')).toBeVisible();
  await expect(getButton(page, 'Start')).toBeDisabled();
});

test('two partners linked to one account cannot both be picked', async ({ server, openDevice }) => {
  const { email } = await signUpDana(server);
  const alex = await signUpAlex(server);
  await alex.saveWrites(createPut('partners', buildPartner({ name: 'Dee', email })));
  const { page } = await openDevice({ account: alex });
  await tapButton(page, 'Start round robin');
  await togglePartners(page, ['Dee']);
  await expect(page.getByRole('checkbox', { name: 'Dana' })).toHaveCount(0);
});

test.describe('a running round robin', () => {
  let device;
  let page;

  test.beforeEach(async ({ server, openDevice }) => {
    device = await openDevice({ account: await signUpAlex(server) });
    page = device.page;
    await startRoundRobin(page, PARTNER_NAMES);
  });

  test('worked case 1: shows the standings and what decided first place', async () => {
    await scoreFirstRound(page);
    expect(await readLabels(getStandingRows(page))).toEqual([
      'Rank 1: Dana, won 2, lost 1, difference +7, 31 points',
      'Rank 2: Marco, won 2, lost 1, difference +3, 29 points',
      'Rank 3: You, won 2, lost 1, difference +1, 28 points',
      'Rank 4: Priya, won 0, lost 3, difference −11, 22 points',
    ]);
    await expect(getText(page, 'each won 2, so point difference decides.')).toBeVisible();
  });

  test('worked case 5: resumes with both scores after an offline restart', async () => {
    await device.setOffline(true);
    await scoreMatch(page, 1, 'You & Dana', 7);
    await scoreMatch(page, 3, 'Dana & Marco', 12);
    await device.restartApp();
    await tapButton(page, 'Resume');
    await expect
      .poll(() => readLabels(getMatches(page)))
      .toEqual([
        'Match 1: You & Dana 11–7 Marco & Priya',
        'Match 2: You & Marco vs Dana & Priya',
        'Match 3: You & Priya 12–14 Dana & Marco',
      ]);
  });

  test('remembers the game target after a restart', async () => {
    await tapButton(page, 'Winner of match 1: You & Dana');
    await page.getByRole('radio', { name: 'Game to 15' }).click();
    await expect(page.getByRole('radio', { name: 'Game to 15' })).toBeChecked();
    await device.restartApp();
    await tapButton(page, 'Resume');
    await scoreMatch(page, 1, 'You & Dana', 13);
    await expect(getMatches(page).first()).toHaveAccessibleName(/15–13/);
  });

  test('clears a score, and Undo brings it back', async () => {
    await scoreMatch(page, 1, 'You & Dana', 7);
    await tapButton(page, /^Match 1: /);
    await tapButton(page, 'Clear score');
    await expect(getHeading(page, 'Matches · 0 of 3')).toBeVisible();
    await tapButton(page, 'Undo last score');
    await expect(getMatches(page).first()).toHaveAccessibleName(/11–7/);
  });

  test('adds one round on a double tap', async () => {
    await getButton(page, 'Add a round').dblclick();
    await expect(getHeading(page, 'Matches · 0 of 6')).toBeVisible();
  });

  test('asks about abandoning, and counts the scored match', async () => {
    await scoreMatch(page, 1, 'You & Dana', 7);
    await tapButton(page, 'Finish');
    await answerDialog(page, 'Mark as abandoned');
    await expect(getHeading(page, 'Abandoned')).toBeVisible();
    await tapButton(page, 'Back');
    await expectStats(page, { sessions: '1 session', sets: '1–0' });
  });

  test('is discarded when it finishes with no score', async () => {
    await tapButton(page, 'Finish');
    await answerDialog(page, 'Discard');
    await expect(getHeading(page, 'No sessions yet')).toBeVisible();
    await expect(getButton(page, 'Resume')).toHaveCount(0);
  });

  test('is offered in place of starting a second one', async () => {
    await tapButton(page, 'Back');
    await tapButton(page, 'Start round robin');
    await answerDialog(page, 'Resume');
    await expect(getHeading(page, 'Matches · 0 of 3')).toBeVisible();
  });

  test('is live and read-only on a linked player’s phone', async ({ server, openDevice }) => {
    const dana = await openDevice({ account: await signUpDana(server) });
    await expect(getText(dana.page, 'Live now')).toBeVisible();
    await tapButton(dana.page, 'Watch');
    await expect(getMatches(dana.page)).toHaveCount(3);
    await expect(getButton(dana.page, /^Winner of match /)).toHaveCount(0);
    await scoreFirstRound(page);
    await expect(getStandingRows(dana.page).first()).toHaveAccessibleName(
      /^Rank 1: You.*31 points/,
    );
    await tapButton(page, 'Finish');
    await expect(getHeading(dana.page, 'You win')).toBeVisible();
  });
});

test('the standings and the current match are both in view in the tenth round', async ({
  server,
  openDevice,
}) => {
  const alex = await signUpAlex(server);
  let session = buildRoundRobin(alex.id, alex.partnerIds);
  for (let roundCount = 1; roundCount < 10; roundCount++) session = addRound(session, randomUUID);
  for (const match of session.roundRobin.matches.slice(0, 27)) {
    session = correctScore(session, match.id, { scoreA: 11, scoreB: 5 });
  }
  await alex.saveSession(session);
  const { page } = await openDevice({ account: alex });
  await tapButton(page, 'Resume');
  await expect(page.getByLabel(/^Match 28: /)).toBeInViewport({ ratio: 1 });
  await scoreMatch(page, 28, 'You & Dana', 7);
  await expect(page.getByLabel(/^Match 29: /)).toBeInViewport({ ratio: 1 });
  await expect(getStandingRows(page).first()).toBeInViewport({ ratio: 1 });
});

test.describe('a result', () => {
  let device;

  test.beforeEach(async ({ server, openDevice }) => {
    const alex = await signUpAlex(server);
    await alex.saveFinishedRoundRobin();
    device = await openDevice({ account: alex });
    await getSessionCards(device.page).click();
  });

  test('is shared as text', async () => {
    await tapButton(device.page, 'Share');
    expect((await device.takeSharedText()).split('\n')).toEqual([
      '🏆 Alex wins',
      'Riverside Park · Sat, Mar 1, 2025 · 5 min',
      '',
      '1. Alex 3–0 (+12)',
      '2. Dana 1–2 (−4)',
      '2. Marco 1–2 (−4)',
      '2. Priya 1–2 (−4)',
      '',
      'Alex & Dana 11–7 Marco & Priya',
      'Alex & Marco 11–7 Dana & Priya',
      'Alex & Priya 11–7 Dana & Marco',
      '',
      'Logged with Dinkbook',
    ]);
  });

  test('starts the same group with Play again', async () => {
    await tapButton(device.page, 'Play again');
    await expect(getButton(device.page, 'Winner of match 1: You & Dana')).toBeVisible();
  });

  test('passes a corrected score on to a partner', async ({ server, openDevice }) => {
    await tapButton(device.page, /^Match 2: /);
    await device.page.getByRole('radio', { name: 'Dana & Priya' }).click();
    await tapButton(device.page, 'Save as 7–11');
    await expect(getHeading(device.page, 'Dana, Priya and you tie')).toBeVisible();
    await expect(getText(device.page, 'Not synced')).toHaveCount(0);
    const dana = await openDevice({ account: await signUpDana(server) });
    await expect(getSessionCards(dana.page)).toHaveAccessibleName(/won 2, lost 1/);
  });
});
