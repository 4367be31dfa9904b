import type { Session } from '@dinkbook/core';

import { useAccount } from '../../context/appContexts';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../navigation/routes';
import { useDialog } from '../ui/DialogProvider';
import type { MenuItem } from '../ui/MenuButton';
import { showErrorToast, showToast } from '../ui/toast';

/** Returns the menu item that hides a session someone else logged, or everything they log. */
export function useHideSessionItem(session: Session, creatorName: string): MenuItem {
  const { actions } = useAccount();
  const navigation = useAppNavigation();
  const { askChoice } = useDialog();

  function setHidden(scope: 'session' | 'creator', hidden: boolean) {
    return scope === 'session'
      ? actions.updateViewerSessionState({ sessionId: session.id, hidden })
      : actions.setCreatorHidden(session.creatorId, hidden);
  }

  const hideSession = useAction(async () => {
    const scope = await askChoice({
      title: 'Hide from your history?',
      message: `${creatorName} logged this. Hiding takes it out of your history and stats only, and you can restore it in Profile.`,
      choices: [
        { value: 'session', label: 'Hide this session' },
        { value: 'creator', label: 'Hide everything from this person', variant: 'secondary' },
      ],
    });
    if (!scope) return;
    navigation.goBack();
    await setHidden(scope, true);
    showToast(scope === 'session' ? 'Session hidden' : `Hiding all that ${creatorName} logs`, {
      action: { label: 'Undo', onPress: () => void setHidden(scope, false).catch(showErrorToast) },
    });
  });

  return { icon: 'eye-off', label: 'Hide from my history', onPress: hideSession.run };
}
