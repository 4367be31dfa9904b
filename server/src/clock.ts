export interface ServerClock {
  getNowMs: () => number;
}

export const systemClock: ServerClock = { getNowMs: () => Date.now() };
