import { MATCHES_PER_ROUND, MAX_HIDDEN_CREATORS, MAX_ROUNDS, MAX_SESSION_PLAYERS } from '../limits';
import {
  courtTextSchema,
  createPhoneSchema,
  durationSchema,
  emailSchema,
  nameSchema,
  setCountSchema,
} from './fields';
import {
  booleanSchema,
  createArraySchema,
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  createTextSchema,
  timestampSchema,
  uuidSchema,
} from './primitives';
import { matchSchema, playerSchema } from './sessionParts';

const MAX_MATCHES = MAX_ROUNDS * MATCHES_PER_ROUND;
const MAX_UTC_OFFSET_MIN = 14 * 60;
const MAX_HEALTH_FIELD_LENGTH = 100;

const idSchema = uuidSchema.required();
const nullableIdSchema = uuidSchema.nullable().default(null);

export const deletePayloadSchema = createObjectSchema({ id: idSchema });

export const userPayloadSchema = createObjectSchema({
  displayName: nameSchema.optional(),
  phone: createPhoneSchema().nullable(),
  healthSync: booleanSchema,
  hiddenCreatorIds: createArraySchema(
    idSchema,
    MAX_HIDDEN_CREATORS,
    `You can hide up to ${MAX_HIDDEN_CREATORS} people.`,
  ),
});

/** The fields that the partner form and the `partners` payload share. */
export function createPartnerFields(regionCode?: string | null) {
  return {
    name: nameSchema,
    email: emailSchema.nullable().default(null),
    phone: createPhoneSchema(regionCode).nullable().default(null),
  };
}

export const partnerPayloadSchema = createObjectSchema({
  id: idSchema,
  ...createPartnerFields(),
  playedWithUserId: uuidSchema.nullable(),
});

export const personAliasPayloadSchema = createObjectSchema({
  id: idSchema,
  fromPartnerId: idSchema,
  toPartnerId: idSchema,
});

export const viewerSessionPayloadSchema = createObjectSchema({
  sessionId: idSchema,
  hidden: booleanSchema,
  healthWritten: booleanSchema,
  healthOptOut: booleanSchema,
  healthWorkoutId: createTextSchema(MAX_HEALTH_FIELD_LENGTH).nullable(),
  healthWorkoutInterval: createTextSchema(MAX_HEALTH_FIELD_LENGTH).nullable(),
});

const roundRobinSchema = createObjectSchema({
  id: idSchema,
  state: createEnumSchema(['in_progress', 'finished', 'abandoned']).required(),
  lastScoredAt: timestampSchema.nullable().default(null),
  matches: createArraySchema(
    matchSchema.required(),
    MAX_MATCHES,
    `A round robin has up to ${MAX_ROUNDS} rounds.`,
  ).required(),
});

export const sessionPayloadSchema = createObjectSchema({
  id: idSchema,
  kind: createEnumSchema(['casual', 'round_robin']).required(),
  courtId: nullableIdSchema,
  courtText: courtTextSchema.nullable().default(null),
  startedAt: timestampSchema.required(),
  utcOffsetMin: createIntegerSchema(
    -MAX_UTC_OFFSET_MIN,
    MAX_UTC_OFFSET_MIN,
    `utcOffsetMin must be an integer from -${MAX_UTC_OFFSET_MIN} to ${MAX_UTC_OFFSET_MIN}`,
  ).required(),
  durationMin: durationSchema,
  setsWon: setCountSchema.nullable().default(null),
  setsLost: setCountSchema.nullable().default(null),
  players: createArraySchema(
    playerSchema.required(),
    MAX_SESSION_PLAYERS,
    `A session has up to ${MAX_SESSION_PLAYERS} players.`,
  ).required(),
  roundRobin: roundRobinSchema.nullable().default(null),
});
