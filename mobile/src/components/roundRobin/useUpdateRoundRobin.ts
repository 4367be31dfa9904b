import { hasRoundRobin, type RoundRobinPayload } from '@dinkbook/core';

import { useAccount } from '../../context/appContexts';

/** Returns a function that saves the result of `update`. A null result changes nothing. */
export function useUpdateRoundRobin(sessionId: string) {
  const { actions } = useAccount();
  return (update: (session: RoundRobinPayload) => RoundRobinPayload | null) =>
    actions.updateSession(sessionId, (session) => {
      if (!hasRoundRobin(session)) throw new Error(`Session ${sessionId} has no round robin`);
      return update(session) ?? session;
    });
}
