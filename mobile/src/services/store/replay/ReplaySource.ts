import type { ServerCopy } from '../ServerCopy';
import type { WriteQueue } from '../WriteQueue';

/** What the player sees is `serverCopy` with `queue` replayed on top. */
export interface ReplaySource {
  serverCopy: ServerCopy;
  queue: WriteQueue;
}
