import type { HistoryEntry } from '@dinkbook/core';

import { useAccount } from '../../context/appContexts';
import { formatList } from '../../format/text';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../navigation/routes';
import { useDialog } from '../ui/DialogProvider';
import type { MenuItem } from '../ui/MenuButton';
import { showToast } from '../ui/toast';

const MAX_LISTED_NAMES = 4;

function describeDeletion({ people, session }: HistoryEntry): string {
  const names = people.filter((person) => !person.isFormer).map((person) => person.name);
  const others = names.length > MAX_LISTED_NAMES ? [`${names.length} other players`] : names;
  const healthNote = session.healthWritten ? ' Its Health workout is removed too.' : '';
  return `It will be gone for good for ${formatList(['you', ...others])}.${healthNote}`;
}

export function useCreatorMenuItems(entry: HistoryEntry): MenuItem[] {
  const { actions } = useAccount();
  const navigation = useAppNavigation();
  const { confirmAction } = useDialog();
  const { id: sessionId, roundRobin } = entry.session;

  const deleteSession = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: entry.people.length > 0 ? 'Delete for everyone?' : 'Delete this session?',
      message: describeDeletion(entry),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await actions.deleteSession(sessionId);
    showToast('Session deleted');
  });

  return [
    {
      icon: 'pencil',
      label: 'Edit session',
      description: roundRobin ? 'Court, start and duration' : undefined,
      onPress: () => navigation.navigate('EditSession', { sessionId }),
    },
    { icon: 'trash', label: 'Delete session', isDestructive: true, onPress: deleteSession.run },
  ];
}
