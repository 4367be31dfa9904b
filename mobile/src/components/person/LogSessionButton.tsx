import type { Person } from '@dinkbook/core';

import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../ui/Button';
import { useAddAsPartner } from './useAddAsPartner';

/** A session can only name the viewer's own partners, so anyone else is added as one first. */
export function LogSessionButton({ person }: { person: Person }) {
  const navigation = useAppNavigation();
  const openLogSession = (partnerId: string) =>
    navigation.navigate('LogSession', { partnerIds: [partnerId] });
  const { addAsPartner, nameSheet } = useAddAsPartner(person, openLogSession);
  return (
    <>
      <Button
        label={`Log session with ${person.name}`}
        onPress={() => (person.ownPartnerId ? openLogSession(person.ownPartnerId) : addAsPartner())}
      />
      {nameSheet}
    </>
  );
}
