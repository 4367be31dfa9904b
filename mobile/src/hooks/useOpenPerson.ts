import type { Person } from '@dinkbook/core';

import { useAppNavigation } from '../navigation/routes';

/** Returns the handler that opens the Person screen, or undefined for a person who has none. */
export function useOpenPerson(person: Person): (() => void) | undefined {
  const navigation = useAppNavigation();
  if (person.isViewer || person.isFormer) return undefined;
  return () => navigation.navigate('Person', { personKey: person.key });
}
