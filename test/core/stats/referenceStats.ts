// A slow, literal count of the credit and people rules. It shares no code with core.

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
const listUnique = (values) => [...new Set(values)];
const getStartMs = (session) => Date.parse(session.startedAt);
const getEndMs = (session) => getStartMs(session) + session.durationMin * MINUTE_MS;
const listScoredMatches = (session) =>
  session.roundRobin.matches.filter((match) => match.scoreA !== null);

function formatDate(epochMs: number, utcOffsetMin: number): string {
  return new Date(epochMs + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 10);
}

export function getFirstDate(now, dayCount: number | null): string {
  return dayCount ? formatDate(now.epochMs - (dayCount - 1) * DAY_MS, now.utcOffsetMin) : '';
}

/** Returns null for a former partner or player. */
function getPersonKey({ user, partners, personAliases }, session, player): string | null {
  const findPartner = (id) => partners.find((partner) => partner.id === id);
  const isDeletedByViewer =
    session.creatorId === user.id && player.partnerId && !findPartner(player.partnerId);
  if (player.userId) {
    const hasLivePartner = partners.some((partner) => partner.linkedUserId === player.userId);
    return isDeletedByViewer && !hasLivePartner ? null : player.userId;
  }
  const alias = personAliases.find(({ fromPartnerId }) => fromPartnerId === player.partnerId);
  const target = findPartner(alias?.toPartnerId);
  if (target) return target.linkedUserId ?? target.id;
  return isDeletedByViewer || player.partnerDeleted ? null : player.partnerId;
}

export function listPersonKeys(input, session): string[] {
  const keys = session.players.map((player) => getPersonKey(input, session, player));
  return listUnique(keys).filter((key) => key !== null && key !== input.user.id);
}

/** Returns one item for each set that the session gives the viewer. Null is "not entered". */
function listViewerSets(input, session) {
  const findRow = (key) =>
    session.players.find((player) => getPersonKey(input, session, player) === key);
  const listKeys = (matchesRow) =>
    listPersonKeys(input, session).filter((key) => matchesRow(findRow(key)));
  const viewer = findRow(input.user.id);

  if (session.roundRobin) {
    const sets = listScoredMatches(session)
      .flatMap(({ sideA, sideB, scoreA, scoreB }) => [
        { side: sideA, otherSide: sideB, score: [scoreA, scoreB] },
        { side: sideB, otherSide: sideA, score: [scoreB, scoreA] },
      ])
      .filter(({ side }) => side.includes(viewer.id))
      .map(({ side, otherSide, score }) => ({
        score,
        isWon: score[0] > score[1],
        teammates: listKeys((row) => side.includes(row.id)),
        opponents: listKeys((row) => otherSide.includes(row.id)),
      }));
    return sets.length > 0 ? sets : null;
  }

  if (session.setsWon === null) return null;
  const creatorWins = [
    ...Array(session.setsWon).fill(true),
    ...Array(session.setsLost).fill(false),
  ];
  if (session.creatorId === input.user.id) {
    return creatorWins.map((isWon) => ({
      isWon,
      teammates: [],
      opponents: listKeys((row) => row.opponent),
    }));
  }
  if (!viewer.opponent) return null;
  return creatorWins.map((isWon) => ({
    isWon: !isWon,
    teammates: [],
    opponents: [session.creatorId],
  }));
}

function isSameOuting(left, right): boolean {
  const hasAccount = (session, userId) =>
    session.players.some((player) => player.userId === userId);
  const formatScores = (session) =>
    String(
      listScoredMatches(session)
        .map((match) => [match.scoreA, match.scoreB].sort())
        .sort(),
    );
  const overlapMs =
    Math.min(getEndMs(left), getEndMs(right)) - Math.max(getStartMs(left), getStartMs(right));
  return (
    left.creatorId !== right.creatorId &&
    hasAccount(left, right.creatorId) &&
    hasAccount(right, left.creatorId) &&
    overlapMs / MINUTE_MS >= Math.min(left.durationMin, right.durationMin) / 2 &&
    (!left.roundRobin || !right.roundRobin || formatScores(left) === formatScores(right))
  );
}

/** Returns the connected components of `isSameOuting`, in the order of `sessions`. */
function listComponents(sessions) {
  const components = [];
  for (const session of sessions) {
    if (components.flat().includes(session)) continue;
    const reached = new Set([session]);
    for (const member of reached) {
      sessions
        .filter((other) => isSameOuting(member, other))
        .forEach((other) => reached.add(other));
    }
    components.push(sessions.filter((other) => reached.has(other)));
  }
  return components;
}

function selectSets(input, sessions) {
  const candidates = sessions
    .filter((session) => listViewerSets(input, session))
    .sort((left, right) => left.createdAt.localeCompare(right.createdAt));
  const selected =
    candidates.find((session) => session.creatorId === input.user.id) ?? candidates[0];
  return selected ? listViewerSets(input, selected) : null;
}

/** Oldest first. */
export function listVisibleSessions({ user, endedSessions }) {
  return endedSessions
    .filter((session) => !session.hidden && !user.hiddenCreatorIds.includes(session.creatorId))
    .filter((session) => !session.roundRobin || listScoredMatches(session).length > 0)
    .sort((left, right) =>
      (left.startedAt + left.createdAt).localeCompare(right.startedAt + right.createdAt),
    );
}

/** Oldest first. */
export function listOutings(input) {
  return listComponents(listVisibleSessions(input)).map((sessions) => {
    const roundRobins = sessions.filter((session) => session.roundRobin);
    const sources = roundRobins.length > 0 ? listComponents(roundRobins) : [sessions];
    const setLists = sources.map((source) => selectSets(input, source)).filter(Boolean);
    return {
      sessions,
      startMs: getStartMs(sessions[0]),
      date: formatDate(getStartMs(sessions[0]), sessions[0].utcOffsetMin),
      durationMin: Math.max(...sessions.map((session) => session.durationMin)),
      personKeys: listUnique(sessions.flatMap((session) => listPersonKeys(input, session))),
      courtKeys: listUnique(sessions.flatMap((session) => session.courtName?.toLowerCase() ?? [])),
      hasSets: setLists.length > 0,
      sets: setLists.flat(),
    };
  });
}

function countRecord(sets) {
  return {
    won: sets.filter((set) => set.isWon).length,
    lost: sets.filter((set) => !set.isWon).length,
  };
}

export function countEntrySets(input, session) {
  const sets = listViewerSets(input, session);
  return sets && countRecord(sets);
}

export function countTotals(outings) {
  const hasSets = outings.some((outing) => outing.hasSets);
  return {
    sessionCount: outings.length,
    sets: hasSets ? countRecord(outings.flatMap((outing) => outing.sets)) : null,
  };
}

export const sumDurations = (outings) => sumValues(outings.map((outing) => outing.durationMin));

export function countPeople(outings) {
  const sets = outings.flatMap((outing) => outing.sets);
  return Object.fromEntries(
    listUnique(outings.flatMap((outing) => outing.personKeys)).map((key) => {
      const shared = outings.filter((outing) => outing.personKeys.includes(key));
      const totals = {
        sessionCount: shared.length,
        durationMin: sumDurations(shared),
        firstPlayedMs: shared[0].startMs,
        lastPlayedMs: shared.at(-1).startMs,
        together: countRecord(sets.filter((set) => set.teammates.includes(key))),
        against: countRecord(sets.filter((set) => set.opponents.includes(key))),
      };
      return [key, totals];
    }),
  );
}

export function countCourts(outings): Record<string, number> {
  const courtKeys = outings.flatMap((outing) => outing.courtKeys);
  return Object.fromEntries(
    courtKeys.map((key) => [key, courtKeys.filter((other) => other === key).length]),
  );
}
