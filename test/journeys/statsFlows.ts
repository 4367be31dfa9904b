import { DAY_MS } from '@dinkbook/core';
import { expect, type Page } from '@playwright/test';

import { createPut } from '../support/apiClient';
import {
  buildCasualSession,
  buildPartner,
  buildRoundRobin,
  finishRoundRobin,
} from '../support/apiClientPayloads';
import { getButton, openTab, tapButton } from './flows';

export const getGroup = (page: Page, name: string | RegExp) =>
  page.getByRole('group', { name, exact: true });

export const getPersonRows = (page: Page) => getButton(page, /^(\d+|–) .+ \d+ (session|set)/);

/** `text` is the row's accessible name without its leading rank. */
export const getPersonRow = (page: Page, text: string) =>
  getButton(page, new RegExp(`^\\S+ ${text}$`));

/** A recycling list keeps its rows in no fixed document order, so the order is not compared. */
export async function expectPersonRows(page: Page, texts: string[]) {
  for (const text of texts) await expect(getPersonRow(page, text)).toBeVisible();
  await expect(getPersonRows(page)).toHaveCount(texts.length);
}

export const selectOption = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

export async function openPeople(page: Page) {
  await openTab(page, 'Stats');
  await tapButton(getGroup(page, 'Top partners'), 'See all');
}

/** Resolves with the new partners' ids. A string is the name of a partner without a contact. */
export async function savePartners(account, partners: (string | object)[]): Promise<string[]> {
  const payloads = partners.map((partner) =>
    buildPartner(typeof partner === 'string' ? { name: partner } : partner),
  );
  await account.saveWrites(...payloads.map((payload) => createPut('partners', payload)));
  return payloads.map((payload) => payload.id);
}

function saveSession(account, session, daysAgo: number) {
  const startedAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  return account.saveWrites(createPut('sessions', { ...session, startedAt }));
}

export function saveCasualSession(
  account,
  partnerIds: string[],
  { daysAgo = 2, ...overrides } = {},
) {
  return saveSession(account, buildCasualSession(account.id, partnerIds, overrides), daysAgo);
}

/** The creator's side wins every match 11–7. */
export function saveRoundRobin(account, partnerIds: string[], daysAgo: number) {
  return saveSession(account, finishRoundRobin(buildRoundRobin(account.id, partnerIds)), daysAgo);
}
