import { findPartnerByName, listNamesakes, type Person } from '@dinkbook/core';
import { useState } from 'react';

import { useAccount, useAdapters } from '../../context/appContexts';
import { useAction } from '../../hooks/useAction';
import { usePlayHistory } from '../../hooks/usePlayHistory';
import { AddPartnerSheet } from '../partners/AddPartnerSheet';
import { useDialog } from '../ui/DialogProvider';
import { showErrorToast, showToast } from '../ui/toast';
import { describeNamesakes, joinNamesakes } from './namesakes';

/**
 * Makes someone met in a shared session one of the viewer's partners, with no contact. The caller
 * renders `nameSheet`, which opens when another partner already has the name.
 */
export function useAddAsPartner(person: Person, onAdded?: (partnerId: string) => void) {
  const history = usePlayHistory();
  const { actions } = useAccount();
  const { createId } = useAdapters();
  const { askChoice } = useDialog();
  const [isNaming, setIsNaming] = useState(false);
  const playedWithUserId = person.userId ?? undefined;

  async function finishAdding(partnerId: string) {
    // Without the alias, the new record would be a second row for an unlinked person.
    if (!playedWithUserId) await actions.createPersonAlias(person.key, partnerId);
    showToast('Added to your partners');
    onAdded?.(partnerId);
  }

  async function resolveNameClash() {
    const [namesakes] = listNamesakes(history, [{ person }]);
    if (!namesakes) return setIsNaming(true);
    const answer = await askChoice({
      ...describeNamesakes(history, namesakes),
      choices: [
        { value: 'same', label: 'Same person', variant: 'primary' },
        { value: 'different', label: 'Someone else', variant: 'secondary' },
      ],
    });
    if (answer === 'different') setIsNaming(true);
    if (answer !== 'same') return;
    await joinNamesakes(actions, namesakes);
    onAdded?.(namesakes.partner.id);
  }

  const add = useAction(async () => {
    if (findPartnerByName(history.input.partners, person.name)) return resolveNameClash();
    const id = createId();
    await actions.savePartner({
      id,
      name: person.name,
      email: null,
      phone: null,
      playedWithUserId,
    });
    await finishAdding(id);
  });

  const nameSheet = isNaming && (
    <AddPartnerSheet
      initialName={person.name}
      playedWithUserId={playedWithUserId}
      onAdded={(partnerId) => void finishAdding(partnerId).catch(showErrorToast)}
      onClose={() => setIsNaming(false)}
    />
  );
  return { addAsPartner: add.run, nameSheet };
}
