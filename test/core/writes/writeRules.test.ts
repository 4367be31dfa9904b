import {
  assertAliasAllowed,
  assertPartnerAllowed,
  getPlayerName,
  NO_LINK,
  resolvePartnerLink,
  resolveSessionPlayers,
} from '@dinkbook/core';
import { describe, expect, it } from 'vitest';

/** Returns the error code of the refusal that `action` throws, or null when it throws none. */
function getRefusalCode(action) {
  try {
    action();
    return null;
  } catch (error) {
    return error.refusal.error;
  }
}

describe('assertPartnerAllowed', () => {
  const owner = { email: 'alex@example.com', phone: '+12025550100' };

  it.each([
    ['a taken name', {}, { isNameTaken: true }, 'partner_name_taken'],
    ['the owner’s e-mail', { email: owner.email }, {}, 'own_contact'],
    ['the owner’s phone', { phone: owner.phone }, {}, 'own_contact'],
    ['no contacts on either side', {}, { owner: { email: null, phone: null } }, null],
    ['the 2,000th partner', {}, { otherPartnerCount: 1999 }, null],
    ['the 2,001st partner', {}, { otherPartnerCount: 2000 }, 'partner_limit'],
  ])('judges %s', (_name, partnerFields, contextFields, expectedCode) => {
    const partner = { id: 'p', name: 'Sam', email: null, phone: null, ...partnerFields };
    const context = { owner, isNameTaken: false, otherPartnerCount: 0, ...contextFields };
    expect(getRefusalCode(() => assertPartnerAllowed(partner, context))).toBe(expectedCode);
  });
});

describe('resolvePartnerLink', () => {
  const contacts = { email: 'old@example.com', phone: '+12025550100' };
  const findAccountId = (contact) => ({ 'eve@example.com': 'eve' })[contact];
  const buildLink = (linkedUserId, linkSource) => ({ linkedUserId, linkSource });

  it.each([
    [
      'keeps an e-mail link when the phone changes',
      'email',
      { phone: null },
      buildLink('dana', 'email'),
    ],
    [
      'keeps a phone link when the e-mail changes',
      'phone',
      { email: 'eve@example.com' },
      buildLink('dana', 'phone'),
    ],
    ['ends a link when its contact is cleared', 'phone', { phone: null }, NO_LINK],
    [
      'links afresh when its contact changes',
      'email',
      { email: 'eve@example.com' },
      buildLink('eve', 'email'),
    ],
    [
      'prefers playedWithUserId to a contact',
      'email',
      { email: 'eve@example.com', playedWithUserId: 'dana' },
      buildLink('dana', 'session'),
    ],
    [
      'keeps a session link when contacts change',
      'session',
      { email: 'eve@example.com' },
      buildLink('dana', 'session'),
    ],
    [
      'ends a session link for a null playedWithUserId',
      'session',
      { playedWithUserId: null },
      NO_LINK,
    ],
    [
      'keeps an e-mail link for a null playedWithUserId',
      'email',
      { playedWithUserId: null },
      buildLink('dana', 'email'),
    ],
  ])('%s', (_name, linkSource, changes, expectedLink) => {
    const stored = { ...contacts, ...buildLink('dana', linkSource) };
    expect(resolvePartnerLink({ ...contacts, ...changes }, stored, findAccountId)).toEqual(
      expectedLink,
    );
  });
});

describe('resolveSessionPlayers', () => {
  const creatorRow = { id: 'r1', userId: 'alex', partnerId: null };
  const partnerRow = { id: 'r2', userId: null, partnerId: 'sam' };
  const context = { creatorId: 'alex', storedPlayers: [partnerRow], findPartner: () => NO_LINK };

  it.each([
    ['no creator', [partnerRow]],
    ['the creator twice', [creatorRow, { ...creatorRow, id: 'r3' }]],
    ['a new row without ids', [creatorRow, { id: 'r3', userId: null, partnerId: null }]],
    [
      'a stored partner added again',
      [creatorRow, { ...partnerRow, partnerId: 'other' }, { ...partnerRow, id: 'r3' }],
    ],
  ])('refuses players with %s', (_name, players) => {
    expect(getRefusalCode(() => resolveSessionPlayers(players, context))).toBe('invalid_input');
  });
});

describe('getPlayerName', () => {
  it.each([
    ['Dana', 'Dee', 'Dee', 'Dana'],
    [null, 'Dee', 'Dee', 'Dee'],
    ['Dana', null, 'Former partner', 'Dana'],
    [null, null, 'Former partner', 'Former partner'],
  ])(
    'shows account %s, partner %s as %s to the creator and %s to others',
    (displayName, partnerName, ...expectedNames) => {
      const names = [true, false].map((isViewerCreator) =>
        getPlayerName(
          { partnerId: 'p', userId: 'u' },
          { displayName, partnerName },
          isViewerCreator,
        ),
      );
      expect(names).toEqual(expectedNames);
    },
  );
});

describe('assertAliasAllowed', () => {
  const buildAlias = (fromPartnerId, toPartnerId) => ({
    id: fromPartnerId + toPartnerId,
    fromPartnerId,
    toPartnerId,
  });
  const buildUnlinkedPlayer = (partnerId) => ({ partnerId, userId: null });
  const baseContext = { fromLinkedUserId: null, toLinkedUserId: null, aliases: [], coPlayers: [] };

  it.each([
    [
      'two people who never met',
      { coPlayers: [buildUnlinkedPlayer('a'), buildUnlinkedPlayer(null)] },
      null,
    ],
    ['a second person for one target', { aliases: [buildAlias('c', 'b')] }, null],
    ['a linked person', { fromLinkedUserId: 'dana' }, 'alias_linked'],
    ['a target that is joined to another', { aliases: [buildAlias('b', 'c')] }, 'alias_chain'],
    ['a person whom another is joined to', { aliases: [buildAlias('c', 'a')] }, 'alias_chain'],
    [
      'a target in the same session',
      { coPlayers: [buildUnlinkedPlayer('b')] },
      'alias_same_session',
    ],
    [
      'a target in the same session by alias',
      { aliases: [buildAlias('c', 'b')], coPlayers: [buildUnlinkedPlayer('c')] },
      'alias_same_session',
    ],
  ])('judges %s', (_name, context, expectedCode) => {
    expect(
      getRefusalCode(() =>
        assertAliasAllowed(buildAlias('a', 'b'), { ...baseContext, ...context }),
      ),
    ).toBe(expectedCode);
  });

  it('refuses to join a person to themselves', () => {
    expect(getRefusalCode(() => assertAliasAllowed(buildAlias('a', 'a'), baseContext))).toBe(
      'alias_to_self',
    );
  });
});
