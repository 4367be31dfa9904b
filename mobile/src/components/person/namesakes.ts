import { findPartnerOrigin, type Namesakes, type PlayHistory } from '@dinkbook/core';

import type { AccountActions } from '../../services/types';
import { showToast } from '../ui/toast';

/** Says what `joinNamesakes` would do: a link shares sessions, and an alias shares nothing. */
export function describeNamesakes(history: PlayHistory, { person, partner }: Namesakes) {
  const title = `Two people named ${partner.name}`;
  if (person.userId) {
    const message =
      'One is your partner, and one is on Dinkbook. If you join them, that player sees every session you’ve logged with your partner.';
    return { title, message };
  }
  const ownerName = findPartnerOrigin(history, person.key)?.owner.name ?? 'another player';
  const message = `One is your partner, and one is ${ownerName}’s. Joining them is private, and you can undo it.`;
  return { title, message };
}

export async function joinNamesakes(actions: AccountActions, { person, partner }: Namesakes) {
  if (person.userId) {
    const { id, name, email, phone } = partner;
    await actions.savePartner({ id, name, email, phone, playedWithUserId: person.userId });
  } else {
    await actions.createPersonAlias(person.key, partner.id);
  }
  showToast(`${partner.name} now counts as one person`);
}
