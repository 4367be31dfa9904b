import type { Person } from '@dinkbook/core';
import { useState } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { MenuButton, type MenuItem } from '../ui/MenuButton';
import { SAME_PERSON_TITLE, SamePersonSheet } from './SamePersonSheet';

export function PersonMenu({ person }: { person: Person }) {
  const navigation = useAppNavigation();
  const [isJoining, setIsJoining] = useState(false);
  const { ownPartnerId } = person;

  const items: MenuItem[] = [];
  if (!person.userId) {
    items.push({
      icon: 'git-merge',
      label: SAME_PERSON_TITLE,
      description: 'For someone who shows up twice',
      onPress: () => setIsJoining(true),
    });
  }
  if (ownPartnerId) {
    items.push({
      icon: 'create',
      label: 'Edit partner',
      description: 'Name, e-mail and phone',
      onPress: () => navigation.navigate('Partner', { partnerId: ownPartnerId }),
    });
  }
  return (
    <>
      {items.length > 0 && <MenuButton title={person.name} items={items} isOnHero />}
      {isJoining && <SamePersonSheet person={person} onClose={() => setIsJoining(false)} />}
    </>
  );
}
