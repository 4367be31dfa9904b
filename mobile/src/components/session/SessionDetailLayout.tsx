import type { HistoryEntry } from '@dinkbook/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useAdapters } from '../../context/appContexts';
import { formatCreatorName, formatSessionKind, formatSessionTitle } from '../../format/sessions';
import { formatSessionShareText } from '../../format/shareText';
import { useUser } from '../../hooks/useAccountSelector';
import { useAction } from '../../hooks/useAction';
import { usePlayHistory } from '../../hooks/usePlayHistory';
import { RefusalNotice } from '../sync/RefusalNotice';
import { useSyncBadge } from '../sync/SyncBadge';
import { Badge } from '../ui/Badge';
import { Button, ButtonRow } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { HeroScreen } from '../ui/HeroScreen';
import { layout } from '../ui/layout';
import { MenuButton } from '../ui/MenuButton';
import { getSharingBadges } from './entryBadges';
import { useCreatorMenuItems } from './useCreatorMenuItems';
import { useHideSessionItem } from './useHideSessionItem';

interface SessionDetailLayoutProps extends PropsWithChildren {
  entry: HistoryEntry;
  hero: ReactNode;
  mainAction: { label: string; onPress: () => void };
}

/** The menu, badges and footer that both kinds of session share. */
export function SessionDetailLayout({
  entry,
  hero,
  mainAction,
  children,
}: SessionDetailLayoutProps) {
  const { session, people } = entry;
  const { sharing } = useAdapters();
  const { directory } = usePlayHistory();
  const isCreator = useUser().id === session.creatorId;
  const creatorItems = useCreatorMenuItems(entry);
  const hideItem = useHideSessionItem(session, formatCreatorName(session, people));
  const syncBadge = useSyncBadge(session.id);
  const share = useAction(() => sharing.shareText(formatSessionShareText(entry, directory)));

  const badges = getSharingBadges(entry);
  if (session.healthWritten) badges.push({ label: 'Saved to Health', tone: 'win', icon: 'heart' });
  if (syncBadge) badges.push(syncBadge);

  return (
    <HeroScreen
      title={formatSessionTitle(session)}
      hero={hero}
      trailing={
        <MenuButton
          isOnHero
          title={formatSessionKind(session)}
          items={isCreator ? creatorItems : [hideItem]}
        />
      }
      footer={
        <DoubleTapGuard>
          <ButtonRow>
            <Button
              label="Share"
              icon="share-outline"
              variant="secondary"
              onPress={share.run}
              style={layout.fill}
            />
            <Button {...mainAction} style={layout.fill} />
          </ButtonRow>
        </DoubleTapGuard>
      }
    >
      {badges.length > 0 && (
        <View style={layout.wrap}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
      <RefusalNotice recordId={session.id} />
      {children}
    </HeroScreen>
  );
}
