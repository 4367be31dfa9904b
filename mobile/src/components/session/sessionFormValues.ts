import {
  courtTextSchema,
  durationSchema,
  getSessionStart,
  getStartTimeError,
  MAX_SESSION_PLAYERS,
  MINUTE_MS,
  setCountSchema,
  type Session,
  type SessionPayload,
  type SessionPlayerPayload,
  type ZonedTime,
} from '@dinkbook/core';
import { array, boolean, mixed, object, string, type InferType } from 'yup';

import type { Clock } from '../../platform/clock';

export function createSessionFormSchema(clock: Clock) {
  return object({
    court: object({
      courtId: string().nullable().defined(),
      courtText: courtTextSchema.nullable().defined(),
    }),
    partnerIds: array(string().required())
      .max(MAX_SESSION_PLAYERS - 1, `Pick up to ${MAX_SESSION_PLAYERS - 1} partners.`)
      .required(),
    opponentIds: array(string().required()).required(),
    durationMin: durationSchema,
    // Null means that the session ends now, so the start follows the duration.
    start: mixed<ZonedTime>()
      .nullable()
      .defined()
      .test('start-time', (start, context) => {
        const message = start && getStartTimeError(start.epochMs, clock.getNowMs());
        return message ? context.createError({ message }) : true;
      }),
    setsWon: setCountSchema.nullable().defined(),
    setsLost: setCountSchema.nullable().defined(),
    savesToHealth: boolean().required(),
  });
}

export type SessionFormValues = InferType<ReturnType<typeof createSessionFormSchema>>;

/** Returns the id of the row's partner if the form can offer it, which excludes former partners. */
function getEditablePartnerId(player: SessionPlayerPayload, livePartnerIds: ReadonlySet<string>) {
  return player.partnerId !== null && livePartnerIds.has(player.partnerId)
    ? player.partnerId
    : null;
}

export function toFormValues(
  session: Session,
  livePartnerIds: ReadonlySet<string>,
): SessionFormValues {
  const listPartnerIds = (players: SessionPlayerPayload[]) =>
    players.flatMap((player) => getEditablePartnerId(player, livePartnerIds) ?? []);
  return {
    court: { courtId: session.courtId, courtText: session.courtName },
    partnerIds: listPartnerIds(session.players),
    opponentIds: listPartnerIds(session.players.filter((player) => player.opponent)),
    durationMin: session.durationMin,
    start: getSessionStart(session),
    setsWon: session.setsWon,
    setsLost: session.setsLost,
    savesToHealth: !session.healthOptOut,
  };
}

export function resolveStart(
  values: Pick<SessionFormValues, 'start' | 'durationMin'>,
  clock: Clock,
): ZonedTime {
  if (values.start) return values.start;
  const durationMin = durationSchema.isValidSync(values.durationMin) ? values.durationMin : 0;
  const epochMs = clock.getNowMs() - durationMin * MINUTE_MS;
  return { epochMs, utcOffsetMin: clock.getUtcOffsetMin(epochMs) };
}

export function hasSets({ setsWon, setsLost }: Pick<SessionFormValues, 'setsWon' | 'setsLost'>) {
  return (setsWon ?? 0) + (setsLost ?? 0) > 0;
}

export interface SessionFormContext {
  livePartnerIds: ReadonlySet<string>;
  clock: Clock;
  createId: () => string;
}

function applyPlayers(
  players: readonly SessionPlayerPayload[],
  { partnerIds, opponentIds }: SessionFormValues,
  { livePartnerIds, createId }: SessionFormContext,
): SessionPlayerPayload[] {
  const addedPlayers = partnerIds
    .filter((partnerId) => !players.some((player) => player.partnerId === partnerId))
    .map((partnerId) => ({ id: createId(), userId: null, partnerId, opponent: false }));
  return [...players, ...addedPlayers].flatMap((player) => {
    const partnerId = getEditablePartnerId(player, livePartnerIds);
    if (partnerId === null) return player;
    return partnerIds.includes(partnerId)
      ? { ...player, opponent: opponentIds.includes(partnerId) }
      : [];
  });
}

/** Returns `session` with the form's values. A round robin keeps its players and matches. */
export function applyFormValues(
  session: Pick<SessionPayload, 'id' | 'kind' | 'players' | 'roundRobin'>,
  values: SessionFormValues,
  context: SessionFormContext,
): SessionPayload {
  const start = resolveStart(values, context.clock);
  return {
    ...session,
    ...values.court,
    startedAt: new Date(start.epochMs).toISOString(),
    utcOffsetMin: start.utcOffsetMin,
    durationMin: values.durationMin,
    setsWon: hasSets(values) ? values.setsWon : null,
    setsLost: hasSets(values) ? values.setsLost : null,
    players: session.roundRobin ? session.players : applyPlayers(session.players, values, context),
  };
}

export function createCasualSession(
  identity: { sessionId: string; creatorId: string },
  values: SessionFormValues,
  context: SessionFormContext,
): SessionPayload {
  const creator = {
    id: context.createId(),
    userId: identity.creatorId,
    partnerId: null,
    opponent: false,
  };
  return applyFormValues(
    { id: identity.sessionId, kind: 'casual', players: [creator], roundRobin: null },
    values,
    context,
  );
}
