import { useState } from 'react';

import { RelayEmailNotice } from '../components/account/RelayEmailNotice';
import { AccountRows } from '../components/profile/AccountRows';
import { EditNameSheet } from '../components/profile/EditNameSheet';
import { HealthSwitchRow } from '../components/profile/HealthSwitchRow';
import { useSyncSummary } from '../components/sync/useSyncSummary';
import { Avatar } from '../components/ui/Avatar';
import { CardList } from '../components/ui/Card';
import { StackHeader } from '../components/ui/Header';
import { IconTile } from '../components/ui/Icon';
import { ListRow } from '../components/ui/ListRow';
import { Screen, ScrollBody } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { sizes } from '../constants/theme';
import { useAdapters } from '../context/appContexts';
import { formatOwnPhone } from '../format/contacts';
import { usePartners, useUser } from '../hooks/useAccountSelector';
import type { ScreenProps } from '../navigation/routes';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { health } = useAdapters();
  const user = useUser();
  const partners = usePartners();
  const syncSummary = useSyncSummary();
  const [isEditingName, setIsEditingName] = useState(false);
  const name = user.displayName ?? '';
  const linkedCount = partners.filter((partner) => partner.linkedUserId).length;

  return (
    <Screen header={<StackHeader title="Profile" />}>
      <ScrollBody>
        <RelayEmailNotice />
        <CardList>
          <ListRow
            leading={<Avatar person={{ name, isViewer: true }} size={sizes.touchTarget} />}
            title={name}
            subtitle="Display name"
            onPress={() => setIsEditingName(true)}
          />
          <ListRow
            leading={<IconTile name="mail" tone="primary" />}
            title="E-mail"
            subtitle={user.email ?? 'Not added'}
            onPress={() => navigation.navigate('Contact', { kind: 'email' })}
          />
          <ListRow
            leading={<IconTile name="call" tone="win" />}
            title="Phone"
            subtitle={formatOwnPhone(user)}
            onPress={() => navigation.navigate('Contact', { kind: 'phone' })}
          />
        </CardList>
        <Section title="Your play">
          <CardList>
            <ListRow
              leading={<IconTile name="people" tone="violet" />}
              title="Partners"
              subtitle={
                partners.length === 0
                  ? 'Add the people you play with'
                  : `${linkedCount} of ${partners.length} linked`
              }
              onPress={() => navigation.navigate('Partners')}
            />
            <ListRow
              leading={<IconTile name="eye-off" tone="notice" />}
              title="Hidden sessions"
              subtitle="Restore what you’ve hidden"
              onPress={() => navigation.navigate('HiddenSessions')}
            />
            {health && <HealthSwitchRow health={health} />}
          </CardList>
        </Section>
        <Section title="Your data">
          <CardList>
            <ListRow
              leading={<IconTile name={syncSummary.icon} tone={syncSummary.tone} />}
              title="Sync"
              subtitle={syncSummary.text}
              onPress={() => navigation.navigate('Sync')}
            />
            <ListRow
              leading={<IconTile name="shield-checkmark" tone="primary" />}
              title="Privacy"
              subtitle="What we keep, and why"
              onPress={() => navigation.navigate('Privacy')}
            />
          </CardList>
        </Section>
        <AccountRows />
      </ScrollBody>
      {isEditingName && <EditNameSheet onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
