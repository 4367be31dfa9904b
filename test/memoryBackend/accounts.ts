import { randomUUID } from 'node:crypto';

import { DEFAULT_VIEWER_STATE, NO_LINK, SECOND_MS } from '@dinkbook/core';
import {
  assertCodeAccepted,
  generateCode,
  getContactValue,
  hashCode,
} from '@dinkbook/server/src/accounts/codes';
import { createContactTakenError } from '@dinkbook/server/src/accounts/verifyContact';
import { applySessionWrite } from '@dinkbook/server/src/sessions/sessionState';
import { DEFAULT_SERVER_SETTINGS } from '@dinkbook/server/src/settings';

import {
  deleteValues,
  getPlayerRows,
  getVerifiedContacts,
  linkPartners,
  selectValues,
} from './store';

function findUser(store, contact) {
  const value = getContactValue(contact);
  return selectValues(store.users, (user) => getVerifiedContacts(user).includes(value))[0];
}

function createUser(store, email) {
  const user = {
    id: randomUUID(),
    displayName: null,
    email,
    phone: null,
    phoneVerified: false,
    healthSync: false,
    hiddenCreatorIds: [],
    appliedWriteIds: new Set(),
    changeLog: new Map(),
    changeVersion: 0,
  };
  store.users.set(user.id, user);
  linkPartners(store, user, 'email');
  return user;
}

export function createCode(store, contact, nowMs) {
  const code = generateCode();
  store.codesByContact.set(getContactValue(contact), {
    ...hashCode(contact, code),
    attemptCount: 0,
    expiresAt: new Date(nowMs + DEFAULT_SERVER_SETTINGS.codeTtlSeconds * SECOND_MS),
  });
  return code;
}

function redeemCode(store, attempt, nowMs) {
  const contactValue = getContactValue(attempt.contact);
  const stored = store.codesByContact.get(contactValue);
  if (stored) stored.attemptCount++;
  assertCodeAccepted(attempt, stored, nowMs);
  store.codesByContact.delete(contactValue);
}

export function signIn(store, email, code, nowMs) {
  redeemCode(store, { contact: { email }, code, refusalStatus: 401 }, nowMs);
  const user = findUser(store, { email }) ?? createUser(store, email);
  const token = randomUUID();
  store.userIdsByToken.set(token, user.id);
  return { token, user };
}

export function verifyContact(store, user, { contact, code }, nowMs) {
  redeemCode(store, { contact, code, refusalStatus: 422 }, nowMs);
  if ((findUser(store, contact) ?? user) !== user) throw createContactTakenError(contact);
  Object.assign(user, contact, contact.phone && { phoneVerified: true });
  linkPartners(store, user, contact.phone ? 'phone' : 'email');
}

export function deleteUser(store, userId) {
  store.users.delete(userId);
  for (const { session } of selectValues(
    store.sessions,
    (stored) => stored.session.creatorId === userId,
  )) {
    applySessionWrite(store, {
      callerId: userId,
      table: 'sessions',
      op: 'delete',
      payload: session,
    });
  }
  for (const { id, status, addedBy } of store.courts) {
    if (status === 'pending' && addedBy === userId) store.deletedCourtIds.add(id);
  }
  store.courts = store.courts.filter(({ id }) => !store.deletedCourtIds.has(id));
  deleteValues(store.partners, (partner) => partner.ownerId === userId);
  deleteValues(
    store.aliases,
    (alias) => alias.ownerId === userId || !store.partners.has(alias.fromPartnerId),
  );
  for (const row of getPlayerRows(store)) {
    if (row.userId === userId)
      Object.assign(row, DEFAULT_VIEWER_STATE, { userId: null, partnerId: null });
  }
  for (const partner of store.partners.values()) {
    if (partner.linkedUserId === userId) Object.assign(partner, NO_LINK);
  }
}
