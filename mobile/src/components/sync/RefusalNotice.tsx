import { getNameKey, PARTNER_NAME_TAKEN, type SyncWrite } from '@dinkbook/core';

import { useAccount } from '../../context/appContexts';
import { useAccountSelector, usePartners } from '../../hooks/useAccountSelector';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../navigation/routes';
import type { RefusedWrite } from '../../services/types';
import { Chip } from '../ui/Chip';
import { useDialog } from '../ui/DialogProvider';
import { Notice } from '../ui/Notice';

const STATUS_GONE = 410;

function describeWrite(write: SyncWrite): string {
  if (write.op === 'delete') return 'A deletion';
  switch (write.table) {
    case 'sessions':
      return write.payload.courtText
        ? `Your session at ${write.payload.courtText}`
        : 'Your session';
    case 'partners':
      return `Your partner ${write.payload.name}`;
    case 'users':
      return 'A change to your profile';
    case 'session_players':
      return 'A change to a session';
    case 'person_aliases':
      return 'Joining two people';
  }
}

/** Returns the handler that opens the refused record's editor, or null when it has none. */
function useOpenEditor({ write, refusal }: RefusedWrite): (() => void) | null {
  const navigation = useAppNavigation();
  if (write.op === 'delete' || refusal.status === STATUS_GONE) return null;
  switch (write.table) {
    case 'sessions':
      return () => navigation.navigate('EditSession', { sessionId: write.payload.id });
    case 'partners':
      return () => navigation.navigate('Partner', { partnerId: write.payload.id });
    case 'users':
      return () => navigation.navigate('Profile');
    default:
      return null;
  }
}

function ExistingPartnerButton({
  refusedPartner,
}: {
  refusedPartner: { id: string; name: string };
}) {
  const { actions } = useAccount();
  const replacePartner = useAction(actions.replaceRefusedPartner);
  const existingPartner = usePartners().find(
    ({ id, name }) =>
      id !== refusedPartner.id && getNameKey(name) === getNameKey(refusedPartner.name),
  );
  if (!existingPartner) return null;
  return (
    <Chip
      role="button"
      label="Use the existing partner"
      onPress={() => replacePartner.run(refusedPartner.id, existingPartner.id)}
    />
  );
}

interface RefusedWriteNoticeProps {
  refusedWrite: RefusedWrite;
  /** Omits the Fix button, on the screen that it would open. */
  isEditorOpen?: boolean;
}

export function RefusedWriteNotice({
  refusedWrite,
  isEditorOpen = false,
}: RefusedWriteNoticeProps) {
  const { write, refusal } = refusedWrite;
  const { actions } = useAccount();
  const { confirmAction } = useDialog();
  const openEditor = useOpenEditor(refusedWrite);
  const isNameClash = refusal.error === PARTNER_NAME_TAKEN;

  const discardWrite = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Discard this change?',
      message:
        write.table === 'partners'
          ? 'Your sessions with them are kept. If this partner is new, those show “Former partner”.'
          : 'It exists only on this phone and will be lost. Your other changes are kept.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await actions.discardRefusedWrite(write.id);
  });

  return (
    <Notice
      icon="alert-circle"
      tone="loss"
      title={`${describeWrite(write)} couldn’t sync`}
      message={refusal.message}
    >
      {isNameClash && write.op === 'put' && write.table === 'partners' && (
        <ExistingPartnerButton refusedPartner={write.payload} />
      )}
      {openEditor && !isEditorOpen && (
        <Chip role="button" label={isNameClash ? 'Rename' : 'Fix'} onPress={openEditor} />
      )}
      <Chip role="button" label="Discard" onPress={discardWrite.run} />
    </Notice>
  );
}

/** Shows the refusal of the record's queued write, if it has one. */
export function RefusalNotice({
  recordId,
  isEditorOpen,
}: {
  recordId: string;
  isEditorOpen?: boolean;
}) {
  const syncState = useAccountSelector(({ syncStates }) => {
    const state = syncStates.get(recordId);
    return state?.status === 'refused' ? state : null;
  });
  return syncState && <RefusedWriteNotice refusedWrite={syncState} isEditorOpen={isEditorOpen} />;
}
