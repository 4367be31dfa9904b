import type { Person } from '@dinkbook/core';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useAddAsPartner } from './useAddAsPartner';

/** Shows nothing for someone who is already a partner. */
export function AddPartnerCard({ person }: { person: Person }) {
  const { addAsPartner, nameSheet } = useAddAsPartner(person);
  const benefit = person.userId
    ? 'Add them, and they get credit for what you log. Nobody sees an e-mail or phone.'
    : 'Add them to pick them when you log.';
  return (
    <>
      {!person.ownPartnerId && (
        <Card>
          <AppText
            variant="help"
            color="muted"
          >{`You met in a shared session. ${benefit}`}</AppText>
          <Button
            label="Add as partner"
            icon="person-add"
            variant="secondary"
            isCompact
            onPress={addAsPartner}
          />
        </Card>
      )}
      {nameSheet}
    </>
  );
}
