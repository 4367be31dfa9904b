import type { AccountActions } from '../types';
import type { ActionContext } from './actionContext';
import { createPersonAlias, deletePersonAlias } from './aliasActions';
import { deletePartner, savePartner } from './partnerActions';
import { discardRefusedWrite, replaceRefusedPartner } from './refusalActions';
import {
  deleteSession,
  saveSession,
  updateSession,
  updateViewerSessionState,
} from './sessionActions';
import { setCreatorHidden, updateUser } from './userActions';

/** `runAction` must run one action at a time, because each reads the result of the last. */
export function createActions(
  context: ActionContext,
  runAction: (action: () => Promise<void>) => Promise<void>,
): AccountActions {
  function bindAction<Arguments extends unknown[]>(
    action: (context: ActionContext, ...actionArguments: Arguments) => Promise<void>,
  ) {
    return (...actionArguments: Arguments) => runAction(() => action(context, ...actionArguments));
  }

  return {
    saveSession: bindAction(saveSession),
    updateSession: bindAction(updateSession),
    deleteSession: bindAction(deleteSession),
    updateViewerSessionState: bindAction(updateViewerSessionState),
    setCreatorHidden: bindAction(setCreatorHidden),
    savePartner: bindAction(savePartner),
    deletePartner: bindAction(deletePartner),
    createPersonAlias: bindAction(createPersonAlias),
    deletePersonAlias: bindAction(deletePersonAlias),
    updateUser: bindAction(updateUser),
    updatePreferences: (changes) => runAction(() => context.updatePreferences(changes)),
    discardRefusedWrite: bindAction(discardRefusedWrite),
    replaceRefusedPartner: bindAction(replaceRefusedPartner),
  };
}
