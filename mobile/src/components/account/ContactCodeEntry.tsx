import type { Contact } from '@dinkbook/core';

import { useAccount } from '../../context/appContexts';
import { CodeEntry } from './CodeEntry';

interface ContactCodeEntryProps {
  contact: Contact;
  onVerified: () => void;
}

/** Proves a contact of the signed-in account. */
export function ContactCodeEntry({ contact, onVerified }: ContactCodeEntryProps) {
  const { requests } = useAccount();
  return (
    <CodeEntry
      contact={contact}
      onVerify={(code) => requests.verifyContact(contact, code).then(onVerified)}
      onResend={() => requests.requestContactCode(contact)}
    />
  );
}
