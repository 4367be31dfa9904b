import { planOutings } from '@dinkbook/dev/server/samples/schedule';
import { seedSamples } from '@dinkbook/dev/server/samples/seedSamples';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';

import { createDelete, signUp } from '../support/apiClient';
import { startTestServer } from '../support/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
  await seedSamples(server.database);
  return server.stop;
});

afterEach(() => vi.unstubAllEnvs());

test('the first test login has sessions logged by each sample account', async () => {
  const { sessions } = await (await signUp(server, { email: 'alex@example.com' })).pullHistory();

  expect(new Set(sessions.map((session) => session.creatorId)).size).toBe(4);
});

test('the partner without an account finds past sessions on signing up', async () => {
  const { user, sessions } = await (
    await signUp(server, { email: 'sam@example.com' })
  ).pullHistory();

  expect(user.displayName).toBeNull();
  expect(sessions.length).toBeGreaterThan(10);
});

test('a second start changes nothing, even after a sample was deleted', async () => {
  const alex = await signUp(server, { email: 'alex@example.com' });
  const ownSession = (await alex.pullHistory()).sessions.find(
    ({ creatorId }) => creatorId === alex.id,
  );
  await alex.saveWrites(createDelete('sessions', ownSession.id));
  const history = await alex.pullHistory();

  await seedSamples(server.database);

  expect(await alex.pullHistory()).toEqual(history);
});

test.each([
  ['Pacific/Honolulu', 'Wed Jan 06 2027'],
  ['Pacific/Auckland', 'Thu Jan 07 2027'],
])('in %s the samples end on the local yesterday, %s', (timeZone, expectedDate) => {
  vi.stubEnv('TZ', timeZone);

  const outings = planOutings(new Date('2027-01-08T03:00:00Z'));

  expect(outings.at(-1).start.toDateString()).toBe(expectedDate);
});
