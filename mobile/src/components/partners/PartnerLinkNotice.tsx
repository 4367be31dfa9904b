import type { Partner } from '@dinkbook/core';

import { useAdapters } from '../../context/appContexts';
import { useUser } from '../../hooks/useAccountSelector';
import { useAction } from '../../hooks/useAction';
import { useOpenPerson } from '../../hooks/useOpenPerson';
import { usePlayHistory } from '../../hooks/usePlayHistory';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import {
  formatInvitation,
  formatMissingContactHint,
  getLinkableContact,
} from '../../format/contacts';

export function PartnerLinkNotice({ partner }: { partner: Partner }) {
  const user = useUser();
  const { sharing } = useAdapters();
  const openPerson = useOpenPerson(usePlayHistory().directory.resolvePartner(partner));
  const invite = useAction(() => sharing.shareText(formatInvitation(partner, user)));
  const contact = getLinkableContact(partner, user);
  const statsButton = openPerson && <Chip role="button" label="See stats" onPress={openPerson} />;

  if (partner.linkedUserId) {
    return (
      <Notice
        icon="link"
        tone="win"
        title="Linked"
        message="Sessions you log together show up in their history."
      >
        {statsButton}
      </Notice>
    );
  }
  return (
    <Notice
      icon="person-add"
      tone={contact ? 'primary' : 'notice'}
      title="Not linked yet"
      message={
        contact
          ? `When they join with ${contact}, every session together counts for them too.`
          : `${formatMissingContactHint(user)}.`
      }
    >
      <Chip
        role="button"
        label="Invite"
        leading={<Icon name="share-outline" size={18} />}
        onPress={invite.run}
      />
      {statsButton}
    </Notice>
  );
}
