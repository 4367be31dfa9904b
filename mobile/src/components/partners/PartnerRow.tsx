import type { Partner } from '@dinkbook/core';

import { useUser } from '../../hooks/useAccountSelector';
import { useAppNavigation } from '../../navigation/routes';
import { useSyncBadge } from '../sync/SyncBadge';
import { Avatar } from '../ui/Avatar';
import { Badge, type BadgeProps } from '../ui/Badge';
import { CardList } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { formatMissingContactHint, getLinkableContact } from '../../format/contacts';

const LINKED_BADGE: BadgeProps = { label: 'Linked', tone: 'win', icon: 'link' };

export function PartnerRow({ partner }: { partner: Partner }) {
  const navigation = useAppNavigation();
  const user = useUser();
  const badge = useSyncBadge(partner.id) ?? (partner.linkedUserId ? LINKED_BADGE : null);
  const status = partner.linkedUserId ? 'On Dinkbook' : formatMissingContactHint(user);
  return (
    <CardList>
      <ListRow
        leading={<Avatar person={partner} />}
        title={partner.name}
        subtitle={getLinkableContact(partner, user) ?? status}
        trailing={badge && <Badge {...badge} />}
        onPress={() => navigation.navigate('Partner', { partnerId: partner.id })}
      />
    </CardList>
  );
}
