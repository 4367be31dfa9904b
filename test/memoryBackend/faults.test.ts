import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createPut, signUp } from '../support/apiClient';
import { startMemoryBackend } from '.';

const COURT = {
  id: 'c1',
  name: 'Elm Park',
  address: 'Springfield',
  lat: 40,
  lng: -89,
  status: 'approved',
};

describe('the in-memory backend', () => {
  let backend, alex;
  const renameUser = () =>
    alex.sendRequest('POST', '/sync', [createPut('users', { displayName: 'Alex' })]);

  beforeEach(async () => {
    backend = await startMemoryBackend({ courts: [COURT] });
    alex = await signUp(backend);
  });
  afterEach(() => backend.stop());

  it('fails the given number of requests to the given path', async () => {
    backend.failRequests({ status: 503, count: 1, path: '/sync' });
    const responses = [
      await alex.sendRequest('GET', '/history'),
      await renameUser(),
      await renameUser(),
    ];
    expect(responses.map(({ status }) => status)).toEqual([200, 503, 200]);
  });

  it.each([
    ['dropRequest', null],
    ['dropResponse', 'Alex'],
  ])('closes the connection for %s, leaving the name %s', async (status, displayName) => {
    backend.failRequests({ status, count: 1 });
    await expect(renameUser()).rejects.toThrow('fetch failed');
    expect((await alex.pullHistory()).user.displayName).toBe(displayName);
  });

  it('delays a request until its clock has advanced', async () => {
    backend.delayRequests(5000);
    const response = renameUser();
    await vi.waitFor(() => expect(backend.clock.getPendingDelaysMs()).toEqual([5000]), 20_000);
    backend.clock.advanceTime(5000);
    expect((await response).status).toBe(200);
  });

  it.each([
    ['q=springfield', 1],
    ['q=boston', 0],
    ['lat=40.1&lng=-89', 1],
    ['lat=40.1&lng=-89&radius=10', 0],
  ])('answers /courts?%s with %i courts', async (query, courtCount) => {
    expect((await alex.requestBody('GET', `/courts?${query}`)).courts).toHaveLength(courtCount);
  });
});
