import type { Namesakes } from '@dinkbook/core';
import { useState } from 'react';

import { useAccount } from '../../context/appContexts';
import { useAction } from '../../hooks/useAction';
import { usePlayHistory } from '../../hooks/usePlayHistory';
import { Chip } from '../ui/Chip';
import { useDialog } from '../ui/DialogProvider';
import { Notice } from '../ui/Notice';
import { describeNamesakes, joinNamesakes } from './namesakes';

/** Asks about one of `suggestions` at a time. */
export function NamesakeNotice({ suggestions }: { suggestions: readonly Namesakes[] }) {
  const history = usePlayHistory();
  const { actions } = useAccount();
  const { confirmAction } = useDialog();
  const [skippedKeys, setSkippedKeys] = useState<readonly string[]>([]);
  const join = useAction(async (namesakes: Namesakes) => {
    // A link shows sessions to another account, so unlike an alias it needs a confirmation.
    if (namesakes.person.userId) {
      const confirmation = {
        ...describeNamesakes(history, namesakes),
        confirmLabel: 'Join and share',
      };
      if (!(await confirmAction(confirmation))) return;
    }
    await joinNamesakes(actions, namesakes);
  });
  const namesakes = suggestions.find(({ person }) => !skippedKeys.includes(person.key));
  if (!namesakes) return null;
  return (
    <Notice icon="git-merge" tone="primary" {...describeNamesakes(history, namesakes)}>
      <Chip role="button" label="Same person" onPress={() => join.run(namesakes)} />
      <Chip
        role="button"
        label="Not now"
        onPress={() => setSkippedKeys([...skippedKeys, namesakes.person.key])}
      />
    </Notice>
  );
}
