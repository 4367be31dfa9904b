import { isReplacedByAlias, type PersonAlias } from '@dinkbook/core';

import { replayPartner } from './replayPartner';
import type { ReplaySource } from './ReplaySource';

/** Replays the whole table, because one alias can replace another. */
export function replayPersonAliases(source: ReplaySource): PersonAlias[] {
  let aliases = source.serverCopy.personAliases.getRecords();
  for (const { write } of source.queue.getWrites()) {
    if (write.table !== 'person_aliases') continue;
    aliases =
      write.op === 'put'
        ? [...aliases.filter((alias) => !isReplacedByAlias(alias, write.payload)), write.payload]
        : aliases.filter((alias) => alias.id !== write.payload.id);
  }
  return aliases.filter((alias) => replayPartner(source, alias.toPartnerId) !== undefined);
}
