import { createRoundRobin, endRoundRobin, PARTNER_NAME_TAKEN, recordScore } from '@dinkbook/core';

import { buildCasualSession, buildPlayer } from '../support/apiClientPayloads';
import { DELETED } from './saveLedger';

/** Few names, so that two devices of one account often choose the same one. */
const PARTNER_NAMES = ['Dana', 'Sam', 'Priya', 'Marcus', 'Lee', 'Noor', 'Ivo'];
const START = { epochMs: Date.parse('2025-03-01T17:00:00Z'), utcOffsetMin: 0 };

export function listSessions(device) {
  const { endedSessions, activeRoundRobins } = device.getSnapshot();
  return [...endedSessions, ...activeRoundRobins];
}

export const sortById = (records) =>
  records.toSorted((left, right) => left.id.localeCompare(right.id));

/** Returns what a player can do on `device`. A step does nothing when it finds no record to use. */
export function createPlayerSteps(
  { random, accounts, model, createId },
  { device, account, ledger },
) {
  const getActions = () => device.account.actions;
  const pickRecord = (records) => random.pickItem(sortById(records));
  const pickOwn = (sessions) =>
    pickRecord(sessions.filter((each) => each.creatorId === account.id));
  const shufflePartnerIds = () =>
    random.shuffleItems(sortById(device.getSnapshot().partners)).map(({ id }) => id);
  const createPlayer = (identity) => buildPlayer({ id: createId(), ...identity });

  function savePartner(id: string) {
    const emails = accounts.map(({ email }) => (email === account.email ? null : email));
    const name = random.pickItem(PARTNER_NAMES);
    const partner = { id, name, email: random.pickItem(emails), phone: null };
    return ledger.recordSave('partners', id, name, getActions().savePartner(partner));
  }

  /** Each save has its own court text, which identifies it on the server and on screen. */
  function createSession(session) {
    const courtText = createId();
    const saving = getActions().saveSession({ ...session, courtText });
    return ledger.recordSave('sessions', session.id, courtText, saving);
  }

  function updateSession(session, update) {
    if (!session) return;
    const courtText = createId();
    const saving = getActions().updateSession(session.id, (old) => ({ ...update(old), courtText }));
    return ledger.recordSave('sessions', session.id, courtText, saving);
  }

  function scoreAnyMatch(session) {
    const score = { scoreA: 11, scoreB: random.nextInteger(0, 9) };
    const match = random.pickItem(session.roundRobin.matches);
    return recordScore(session, match.id, score, START.epochMs);
  }

  return {
    addPartner: () => savePartner(createId()),

    editPartner() {
      const [id] = shufflePartnerIds();
      return id && savePartner(id);
    },

    deletePartner() {
      const [id] = shufflePartnerIds();
      return id && ledger.recordSave('partners', id, DELETED, getActions().deletePartner(id));
    },

    logSession() {
      const partnerIds = shufflePartnerIds().slice(0, random.nextInteger(0, 3));
      const identities = [{ userId: account.id }, ...partnerIds.map((id) => ({ partnerId: id }))];
      const fields = { id: createId(), players: identities.map(createPlayer) };
      return createSession(buildCasualSession(account.id, [], fields));
    },

    startRoundRobin() {
      const partnerIds = shufflePartnerIds().slice(0, 3);
      const setup = { creatorId: account.id, partnerIds, courtId: null, start: START };
      return partnerIds.length >= 2 && createSession(createRoundRobin(setup, createId));
    },

    scoreMatch: () => updateSession(pickOwn(device.getSnapshot().activeRoundRobins), scoreAnyMatch),

    endRoundRobin: () =>
      updateSession(pickOwn(device.getSnapshot().activeRoundRobins), (session) =>
        endRoundRobin(scoreAnyMatch(session)),
      ),

    editSession: () =>
      updateSession(pickOwn(device.getSnapshot().endedSessions), (session) => {
        if (session.roundRobin) return scoreAnyMatch(session);
        const others = shufflePartnerIds().map((partnerId) => createPlayer({ partnerId }));
        return { ...session, players: [session.players[0], ...others.slice(0, 2)] };
      }),

    deleteSession() {
      const id = pickOwn(listSessions(device))?.id;
      return id && ledger.recordSave('sessions', id, DELETED, getActions().deleteSession(id));
    },

    toggleHidden() {
      const session = pickRecord(listSessions(device));
      if (!session) return;
      const hidden = !session.hidden;
      const saving = getActions().updateViewerSessionState({ sessionId: session.id, hidden });
      return ledger.recordSave('session_players', session.id, hidden, saving);
    },

    changeDisplayName() {
      const displayName = createId();
      const saving = getActions().updateUser({ displayName });
      return ledger.recordSave('users', account.id, displayName, saving);
    },

    resolveRefusal() {
      const { refusedWrites, partners } = device.getSnapshot();
      if (refusedWrites.length === 0) return;
      const { write, refusal } = random.pickItem(refusedWrites);
      const { id, name } = write.payload;
      const existing = partners.find((partner) => partner.name === name && partner.id !== id);
      const isNameClash = refusal.error === PARTNER_NAME_TAKEN;
      const choice = isNameClash ? random.pickItem(['rename', 'replace', 'discard']) : 'discard';
      if (choice === 'rename') return savePartner(id);
      if (choice === 'discard' || !existing) {
        // The app deletes a partner that the server lacks, to release the sessions that name it.
        if (isNameClash && !model.hasLivePartner(id)) ledger.allowValue('partners', id, DELETED);
        return getActions().discardRefusedWrite(write.id);
      }
      ledger.allowValue('partners', existing.id, name);
      return getActions().replaceRefusedPartner(id, existing.id);
    },
  };
}
