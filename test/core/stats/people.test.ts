import {
  findPerson,
  listAliasTargets,
  listJoinedAliases,
  listNamesakes,
  listPeople,
  rankPartners,
} from '@dinkbook/core';
import { describe, expect, test } from 'vitest';

import {
  buildAlias,
  buildHistory,
  buildLinkedPlayer,
  buildPartner,
  buildSession,
  listSessionCounts,
  NOW,
  buildDateOptions,
} from './fixtures';

const [alex, blair] = ['Alex', 'Blair'].map((name) => buildLinkedPlayer(name));
const listEntryNames = (history) => history.entries[0].people.map((person) => person.name);

describe('names', () => {
  test('the viewer’s own name for an account is preferred to its display name', () => {
    const partners = [buildPartner('Coach', 'Blair')];

    expect(
      listEntryNames(buildHistory('Alex', [buildSession('Blair', [alex])], { partners })),
    ).toEqual(['Coach']);
  });

  test('a deleted partner is “Former partner”, and their session still counts', () => {
    const history = buildHistory('Alex', [buildSession('Alex', [blair])], { partners: [] });

    expect(listEntryNames(history)).toEqual(['Former partner']);
    expect(listPeople(history)).toEqual([]);
    expect(history.outings).toHaveLength(1);
  });

  test('a deleted partner gets a name again when another partner links to the account', () => {
    const session = buildSession('Alex', [{ ...blair, partnerDeleted: true }]);
    const partners = [buildPartner('B. Jones', 'Blair')];

    expect(listEntryNames(buildHistory('Alex', [session], { partners }))).toEqual(['B. Jones']);
  });

  test('a linked player whom the creator deleted keeps their name for other viewers', () => {
    const session = buildSession('Casey', [alex, { ...blair, partnerDeleted: true }]);

    expect(listEntryNames(buildHistory('Alex', [session]))).toEqual(['Casey', 'Blair']);
  });

  test('a deleted account is “Former player” and is left out of the people', () => {
    const history = buildHistory('Alex', [buildSession('Alex', [{ name: null, partnerId: null }])]);

    expect(listEntryNames(history)).toEqual(['Former player']);
    expect(listPeople(history)).toEqual([]);
  });
});

describe('“Same person as…”', () => {
  const ownSession = buildSession('Alex', ['Marco'], buildDateOptions('2027-06-01'));
  const sharedSession = buildSession('Blair', [alex, 'Marco']);
  const personAliases = [buildAlias('Blair/Marco', 'Alex/Marco')];
  const listTargetNames = (history, personKey: string) =>
    listAliasTargets(history, findPerson(history, personKey)).map((partner) => partner.name);

  test('equal names alone do not merge two people', () => {
    expect(listPeople(buildHistory('Alex', [ownSession, sharedSession]))).toHaveLength(3);
  });

  test('equal names are suggested, whatever their case and spacing', () => {
    const history = buildHistory('Alex', [ownSession, buildSession('Blair', [alex, ' MARCO'])]);

    expect(listNamesakes(history, listPeople(history))).toMatchObject([
      { person: { key: 'Blair/ MARCO' }, partner: { id: 'Alex/Marco' } },
    ]);
  });

  test.each([
    { linkedUserId: null, expectedCount: 1 },
    { linkedUserId: 'Another account', expectedCount: 0 },
  ])(
    'an account has $expectedCount suggestions when its namesake is linked to $linkedUserId',
    ({ linkedUserId, expectedCount }) => {
      const partners = [buildPartner('Blair', linkedUserId)];
      const history = buildHistory('Alex', [sharedSession], { partners });

      expect(listNamesakes(history, listPeople(history))).toHaveLength(expectedCount);
    },
  );

  test('a namesake who was in the same session is not suggested', () => {
    const partners = [buildPartner('Marco', 'Blair')];
    const history = buildHistory('Alex', [sharedSession], { partners });

    expect(listNamesakes(history, listPeople(history))).toEqual([]);
  });

  test('an alias makes one row', () => {
    const history = buildHistory('Alex', [ownSession, sharedSession], { personAliases });

    expect(listSessionCounts(history)).toEqual([
      ['Marco', 2],
      ['Blair', 1],
    ]);
  });

  test('an alias is listed on its target, so that it can be undone', () => {
    const history = buildHistory('Alex', [ownSession, sharedSession], { personAliases });

    expect(listJoinedAliases(history, findPerson(history, 'Alex/Marco'))).toMatchObject([
      { alias: personAliases[0], source: { name: 'Marco', owner: { name: 'Blair' } } },
    ]);
  });

  test('a link overrides an alias', () => {
    const linkedSession = buildSession('Blair', [alex, buildLinkedPlayer('Marco')]);
    const history = buildHistory('Alex', [ownSession, linkedSession], { personAliases });

    expect(listPeople(history)).toHaveLength(3);
    expect(listJoinedAliases(history, findPerson(history, 'Alex/Marco'))).toEqual([]);
  });

  test('an alias ends when its target is deleted', () => {
    const history = buildHistory('Alex', [sharedSession], { partners: [], personAliases });

    expect(findPerson(history, 'Blair/Marco')).toMatchObject({
      key: 'Blair/Marco',
      isFormer: false,
    });
  });

  test('the choices start with the equal name and leave out players of the same session', () => {
    const partners = [
      buildPartner('Zed'),
      buildPartner('Marco'),
      buildPartner('Ann'),
      buildPartner('Blair', 'Blair'),
    ];
    const history = buildHistory('Alex', [sharedSession], { partners });

    expect(listTargetNames(history, 'Blair/Marco')).toEqual(['Marco', 'Ann', 'Zed']);
  });

  test('the target of an alias has no choices, because any would make a chain', () => {
    const partners = [buildPartner('Marco'), buildPartner('Ann')];
    const history = buildHistory('Alex', [sharedSession], { partners, personAliases });

    expect(listTargetNames(history, 'Alex/Marco')).toEqual([]);
  });
});

describe('findPerson', () => {
  test('finds a partner with no sessions', () => {
    const history = buildHistory('Alex', [], { partners: [buildPartner('Marco')] });

    expect(findPerson(history, 'Alex/Marco')).toMatchObject({ ownPartnerId: 'Alex/Marco' });
  });

  test('finds a creator whose entries are all hidden', () => {
    const history = buildHistory('Alex', [buildSession('Blair', [alex])], {
      hiddenCreatorIds: ['Blair'],
    });

    expect(findPerson(history, 'Blair')).toMatchObject({ name: 'Blair', ownPartnerId: null });
  });

  test('follows a partner id to the account that it has been linked to', () => {
    const history = buildHistory('Alex', [buildSession('Casey', [alex, blair])]);

    expect(findPerson(history, 'Casey/Blair').key).toBe('Blair');
  });
});

test('partners rank by recent and frequent play, then by name', () => {
  const partners = ['Unplayed', 'Former regular', 'Once', 'Twice', 'Also unplayed'].map((name) =>
    buildPartner(name),
  );
  const sessions = [
    ...['01', '02', '03', '04'].map((day) =>
      buildSession('Alex', ['Former regular'], buildDateOptions(`2026-06-${day}`)),
    ),
    buildSession('Alex', ['Twice'], buildDateOptions('2027-06-05')),
    buildSession('Alex', ['Twice'], buildDateOptions('2027-06-08')),
    buildSession('Alex', ['Once'], buildDateOptions('2027-06-14')),
  ];
  const ranked = rankPartners(buildHistory('Alex', sessions, { partners }), partners, NOW);

  expect(ranked.map((partner) => partner.name)).toEqual([
    'Twice',
    'Once',
    'Former regular',
    'Also unplayed',
    'Unplayed',
  ]);
});
