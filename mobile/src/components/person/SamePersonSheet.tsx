import { listAliasTargets, listJoinedAliases, type Partner, type Person } from '@dinkbook/core';
import { useState } from 'react';

import { useAccount } from '../../context/appContexts';
import { useAction } from '../../hooks/useAction';
import { usePlayHistory } from '../../hooks/usePlayHistory';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { OptionSheet } from '../ui/OptionSheet';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/toast';

export const SAME_PERSON_TITLE = 'Same person as…';

function toOption(partner: Partner) {
  return {
    value: partner.id,
    label: partner.name,
    description: partner.linkedUserId ? 'On Dinkbook' : undefined,
    leading: <Avatar person={partner} />,
  };
}

export function SamePersonSheet({ person, onClose }: { person: Person; onClose: () => void }) {
  const history = usePlayHistory();
  const { actions } = useAccount();
  // Computed once, because a choice changes `person` while the sheet is still closing.
  const [targets] = useState(() => listAliasTargets(history, person));
  const join = useAction(async (partnerId: string) => {
    await actions.createPersonAlias(person.key, partnerId);
    showToast('They now count as one person');
  });

  if (targets.length === 0) {
    return (
      <Sheet title={SAME_PERSON_TITLE} onClose={onClose}>
        <AppText color="muted" align="center">
          {listJoinedAliases(history, person).length > 0
            ? 'Other names are already joined to this person. To add one more, open that name and join it from there.'
            : 'None of your partners can be this person. Two people who played in the same session can’t be joined.'}
        </AppText>
      </Sheet>
    );
  }
  return (
    <OptionSheet
      title={SAME_PERSON_TITLE}
      message="Pick the partner, and their sessions count together. Only you see this, and you can undo it."
      options={targets.map(toOption)}
      onSelect={join.run}
      onClose={onClose}
    />
  );
}
