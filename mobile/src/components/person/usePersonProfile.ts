import {
  computePersonStats,
  findPerson,
  listNamesakes,
  listPeople,
  type PlayHistory,
} from '@dinkbook/core';
import { useMemo } from 'react';

import { usePlayHistory } from '../../hooks/usePlayHistory';

function buildPersonProfile(history: PlayHistory, personKey: string) {
  const person = findPerson(history, personKey);
  if (!person || person.isFormer || person.isViewer) return null;
  const people = listPeople(history);
  return {
    person,
    stats: computePersonStats(history, person.key, people),
    namesakes: listNamesakes(history, people).filter(
      (namesakes) =>
        namesakes.person.key === person.key || namesakes.partner.id === person.ownPartnerId,
    ),
  };
}

/** Returns null once the person has been deleted, or no session holds them any more. */
export function usePersonProfile(personKey: string) {
  const history = usePlayHistory();
  return useMemo(() => buildPersonProfile(history, personKey), [history, personKey]);
}
