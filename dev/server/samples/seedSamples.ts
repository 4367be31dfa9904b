import type { Court, SignInResponse, WriteOperation, WriteResult } from '@dinkbook/core';
import type { Database } from '@dinkbook/server/src/db/database';
import axios from 'axios';

import { DEVICE_COORDINATES } from '../../app/deviceState';
import { createDevApi } from '../devApi';
import { createInbox, type Inbox } from '../inbox';
import { LOOPBACK_HOST, listenOnFreePort } from '../listen';
import { seedSampleCourts } from '../sampleCourts';
import { deriveId } from './hashing';
import { ACCOUNT_HOLDERS, ALEX, GUESTS, type SampleAccountHolder } from './players';
import { planOutings } from './schedule';
import { buildSampleSession, getPartnerId } from './sessions';

// A marker table, not a query for sample rows, so that a sample deleted in the app stays deleted.
const SEEDED_MARKER_TABLE = 'dev_samples_seeded';

function buildWrites(owner: SampleAccountHolder, userId: string, courts: readonly Court[]) {
  const partnerPuts = [...ACCOUNT_HOLDERS, ...(owner === ALEX ? GUESTS : [])]
    .filter((player) => player !== owner)
    .map((player): WriteOperation => {
      const { name, email } = player;
      const payload = { id: getPartnerId(owner, player), name, email, phone: null };
      return { table: 'partners', op: 'put', payload };
    });
  const sessionPuts = planOutings(new Date())
    .filter((outing) => outing.creator === owner)
    .map((outing) => buildSampleSession(outing, userId, courts))
    .map((payload): WriteOperation => ({ table: 'sessions', op: 'put', payload }));
  const userPut = { table: 'users', op: 'put', payload: { displayName: owner.name } };
  return [...partnerPuts, ...sessionPuts, userPut].map((operation) => ({
    id: deriveId(JSON.stringify(operation)),
    ...operation,
  }));
}

/** Goes through the HTTP API, so that the samples obey every rule and are linked by the server. */
async function seedAccount(apiUrl: string, inbox: Inbox, owner: SampleAccountHolder) {
  const { email } = owner;
  const api = axios.create({ baseURL: apiUrl, proxy: false });
  await api.post('/auth/code', { email });
  const code = inbox.messages[0]?.code;
  const { token, user } = (await api.post<SignInResponse>('/auth/verify', { email, code })).data;
  api.defaults.headers.common.Authorization = `Bearer ${token}`;

  const nearby = await api.get<{ courts: Court[] }>('/courts', { params: DEVICE_COORDINATES });
  const writes = buildWrites(owner, user.id, nearby.data.courts);
  const { data: results } = await api.post<WriteResult[]>('/sync', writes);
  const refusal = results.find((result) => !result.ok);
  if (refusal) throw new Error(`A sample write of ${email} was refused: ${refusal.message}`);
  await api.post('/auth/sign-out');
}

/** Adds the sample courts, players and sessions, unless an earlier run has finished doing so. */
export async function seedSamples(database: Database): Promise<void> {
  const tables = database.sequelize.getQueryInterface();
  if (await tables.tableExists(SEEDED_MARKER_TABLE)) return;

  await seedSampleCourts(database);
  const inbox = createInbox();
  const { port, close } = await listenOnFreePort(LOOPBACK_HOST, 0, createDevApi(database, inbox));
  try {
    for (const owner of ACCOUNT_HOLDERS) {
      await seedAccount(`http://${LOOPBACK_HOST}:${port}`, inbox, owner);
    }
  } finally {
    await close();
  }
  await tables.createTable(SEEDED_MARKER_TABLE, {});
}
