interface Failure {
  /** An HTTP status, or a connection that closes before or after the request is handled. */
  status: number | 'dropRequest' | 'dropResponse';
  count?: number;
  path?: string;
}

export function createFaultInjector(clock) {
  let failure: Failure | null = null;
  let requestDelayMs = 0;

  function takeFailureStatus(path: string) {
    if (!failure || failure.count === 0 || (failure.path ?? path) !== path) return null;
    failure.count--;
    return failure.status;
  }

  async function injectFaults(request, response, next) {
    if (requestDelayMs > 0)
      await new Promise((resolve) => clock.scheduleTimeout(resolve, requestDelayMs));
    const status = takeFailureStatus(request.path);
    if (status === 'dropRequest') return request.socket.destroy();
    if (typeof status === 'number') {
      return response.status(status).json({ error: 'injected_failure', message: 'Try again.' });
    }
    if (status === 'dropResponse') response.end = () => request.socket.destroy();
    next();
  }

  return {
    injectFaults,
    /** Fails the next `count` requests to `path`: by default all of them. Null ends the failure. */
    failRequests(nextFailure: Failure | null) {
      failure = nextFailure && { count: Infinity, ...nextFailure };
    },
    /** Holds each request for `delayMs` on the backend's clock. */
    delayRequests(delayMs: number) {
      requestDelayMs = delayMs;
    },
  };
}
