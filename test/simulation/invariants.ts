import { expect } from 'vitest';

import { listSessions, sortById } from './playerSteps';
import { DELETED } from './saveLedger';

export function expectDeviceEqualsModel(device, model) {
  const { user, partners, syncStates } = device.getSnapshot();
  const expected = model.getExpectedView(user.id);
  expect([...syncStates]).toEqual([]);
  expect(user.displayName).toBe(expected.displayName);
  expect(sortById(partners)).toMatchObject(sortById(expected.partners));
  expect(sortById(listSessions(device))).toMatchObject(sortById(expected.sessions));
}

export function expectLastSavesDelivered({ ledger }) {
  for (const { table, recordId, allowedValues, deliveredValue } of ledger.getEntries()) {
    expect(allowedValues, `The last delivery of ${table}/${recordId}`).toContain(deliveredValue);
  }
}

/** At every moment, a session that no other device has written shows its last save. */
export function expectLastSavesShown({ device, ledger }, allDevices) {
  if (!device.account.sync.getSnapshot().hasCompletedFirstPull) return;
  const isSessionEntry = ({ table }) => table === 'sessions';
  const idsWrittenElsewhere = allDevices
    .filter((other) => other.ledger !== ledger)
    .flatMap((other) => other.ledger.getEntries().filter(isSessionEntry))
    .map(({ recordId }) => recordId);

  for (const { recordId, allowedValues } of ledger.getEntries().filter(isSessionEntry)) {
    if (idsWrittenElsewhere.includes(recordId)) continue;
    const allowedTexts = allowedValues.map((value) => (value === DELETED ? undefined : value));
    const shownText = device.account.store.getSession(recordId)?.courtText;
    expect(allowedTexts, `The court text shown for ${recordId}`).toContain(shownText);
  }
}
