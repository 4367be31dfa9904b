import type { Contact } from '@dinkbook/core';

import { useAccount } from '../../context/appContexts';
import { CodeEntry } from './CodeEntry';

interface ContactCodeEntryProps {
  contact: Contact;
  onVerified: () => void;
}

/** Proves a contact of the signed-in account. */
export function ContactCodeEntry({ contact, onVerified }: ContactCodeEntryProps) {
  const { requests, sync } = useAccount();

  async function verifyCode(code: string) {
    await requests.verifyContact(contact, code);
    // The proved contact can link past sessions, which the next screen should already show.
    await sync.syncNow();
    onVerified();
  }

  return (
    <CodeEntry
      contact={contact}
      onVerify={verifyCode}
      onResend={() => requests.requestContactCode(contact)}
    />
  );
}
