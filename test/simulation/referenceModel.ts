/**
 * The product's rules over plain maps. It shares no code with the app or the server, and receives
 * each write in the order that the server did.
 */
export function createReferenceModel(accounts: { id: string; email: string }[]) {
  const appliedWriteIds = new Set<string>();
  const deletedIds = new Set<string>();
  const displayNames = new Map<string, string>();
  const partners = new Map();
  const sessions = new Map();
  let hiddenRows = [];

  const getPlayerUserId = (player) =>
    player.partnerId ? (partners.get(player.partnerId)?.linkedUserId ?? null) : player.userId;
  const findOwnRows = (session, userId: string) =>
    session.players.filter((player) => getPlayerUserId(player) === userId);
  const listPartners = (userId: string) =>
    [...partners.values()].filter(({ id, ownerId }) => ownerId === userId && !deletedIds.has(id));

  /** Each function returns the status that the server must give. */
  const putFunctions = {
    users(userId: string, { displayName }) {
      displayNames.set(userId, displayName);
      return 200;
    },

    partners(ownerId: string, { id, name, email }) {
      if (listPartners(ownerId).some((other) => other.id !== id && other.name === name)) return 409;
      const linkedUserId = accounts.find((account) => account.email === email)?.id ?? null;
      if (linkedUserId !== partners.get(id)?.linkedUserId) {
        hiddenRows = hiddenRows.filter((row) => row.partnerId !== id);
      }
      partners.set(id, { id, ownerId, name, email, linkedUserId });
      return 200;
    },

    sessions(_userId: string, session) {
      const storedState = sessions.get(session.id)?.roundRobin?.state ?? 'in_progress';
      if (session.roundRobin?.state === 'in_progress' && storedState !== 'in_progress') return 409;
      const partnerIds = session.players.flatMap((player) => player.partnerId ?? []);
      if (partnerIds.some((id) => !partners.has(id) && !deletedIds.has(id))) return 424;
      sessions.set(session.id, session);
      return 200;
    },

    session_players(userId: string, { sessionId, hidden }) {
      const ownRows = sessions.has(sessionId) ? findOwnRows(sessions.get(sessionId), userId) : [];
      if (ownRows.length === 0) return 424;
      hiddenRows = hidden
        ? [...hiddenRows, ...ownRows.map(({ partnerId }) => ({ sessionId, userId, partnerId }))]
        : hiddenRows.filter((row) => row.sessionId !== sessionId || row.userId !== userId);
      return 200;
    },
  };

  function applyWrite(userId: string, { id, table, op, payload }): number {
    if (appliedWriteIds.has(id)) return 200;
    if (op === 'delete') {
      deletedIds.add(payload.id);
      return 200;
    }
    if (deletedIds.has(payload.id ?? payload.sessionId)) return 410;
    const status = putFunctions[table](userId, payload);
    if (status === 200) appliedWriteIds.add(id);
    return status;
  }

  function getExpectedView(userId: string) {
    const visibleSessions = [...sessions.values()].filter(
      (session) => !deletedIds.has(session.id) && findOwnRows(session, userId).length > 0,
    );
    return {
      displayName: displayNames.get(userId) ?? null,
      partners: listPartners(userId).map(({ ownerId: _ownerId, ...partner }) => partner),
      sessions: visibleSessions.map((session) => ({
        ...session,
        hidden: hiddenRows.some((row) => row.sessionId === session.id && row.userId === userId),
        players: session.players.map((player) => ({
          ...player,
          userId: getPlayerUserId(player),
          partnerDeleted: deletedIds.has(player.partnerId),
        })),
      })),
    };
  }

  const hasLivePartner = (id: string) => partners.has(id) && !deletedIds.has(id);
  return { applyWrite, getExpectedView, hasLivePartner };
}
