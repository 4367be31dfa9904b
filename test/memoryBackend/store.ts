import { DEFAULT_VIEWER_STATE, isReplacedByLink } from '@dinkbook/core';
import { getViewerIds } from '@dinkbook/server/src/sessions/storedSession';

export function createStore(courts) {
  return {
    courts: [...courts],
    users: new Map(),
    userIdsByToken: new Map(),
    codesByContact: new Map(),
    partners: new Map(),
    sessions: new Map(),
    deletedSessionIds: new Set(),
    deletedCourtIds: new Set(),
    nestedKeys: new Set(),
    aliases: new Map(),
    deletedAliasIds: new Set(),
  };
}

export const selectValues = (map, predicate) => [...map.values()].filter(predicate);

export function deleteValues(map, predicate) {
  for (const [key, value] of map) if (predicate(value)) map.delete(key);
}

export const findVisibleSessions = (store, userId) =>
  selectValues(store.sessions, (stored) => getViewerIds(stored).includes(userId));

export const getPlayerRows = (store) =>
  [...store.sessions.values()].flatMap(({ players }) => players);

export const getVerifiedContacts = (user) =>
  [user.email, user.phoneVerified && user.phone].filter(Boolean);

/** Stores `partner`, and carries its link into its past sessions. */
export function savePartner(store, partner) {
  store.partners.set(partner.id, partner);
  for (const row of getPlayerRows(store)) {
    if (row.partnerId === partner.id && row.userId !== partner.linkedUserId) {
      Object.assign(row, DEFAULT_VIEWER_STATE, { userId: partner.linkedUserId });
    }
  }
}

export function linkPartners(store, user, linkSource: 'email' | 'phone') {
  const link = { linkedUserId: user.id, linkSource };
  for (const partner of store.partners.values()) {
    const hasContact = partner.ownerId !== user.id && partner[linkSource] === user[linkSource];
    if (hasContact && isReplacedByLink(partner, link)) savePartner(store, { ...partner, ...link });
  }
}
