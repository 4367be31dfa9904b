import { ActionTiles } from '../components/home/ActionTiles';
import { ActiveRoundRobins } from '../components/home/ActiveRoundRobins';
import { HomeNotices } from '../components/home/HomeNotices';
import { PlayerCard } from '../components/home/PlayerCard';
import { NoSessionsState } from '../components/session/NoSessionsState';
import { SessionCard } from '../components/session/SessionCard';
import { useSyncRefreshControl } from '../components/sync/useSyncRefreshControl';
import { HeroScreen } from '../components/ui/HeroScreen';
import { IconButton } from '../components/ui/IconButton';
import { Section } from '../components/ui/Section';
import { Wordmark } from '../components/ui/Wordmark';
import { useNow } from '../hooks/useNow';
import { usePlayHistory } from '../hooks/usePlayHistory';
import { useAppNavigation } from '../navigation/routes';

const RECENT_ENTRY_COUNT = 3;

export function HomeScreen() {
  const navigation = useAppNavigation();
  const now = useNow();
  const refreshControl = useSyncRefreshControl({ isOnHero: true });
  const recentEntries = usePlayHistory().entries.slice(0, RECENT_ENTRY_COUNT);
  return (
    <HeroScreen
      leading={<Wordmark />}
      trailing={
        <IconButton
          icon="person"
          label="Profile"
          isOnHero
          onPress={() => navigation.navigate('Profile')}
        />
      }
      hero={<PlayerCard now={now} />}
      refreshControl={refreshControl}
    >
      <ActionTiles />
      <ActiveRoundRobins now={now} />
      <HomeNotices />
      {recentEntries.length === 0 ? (
        <NoSessionsState
          icon="arrow-up"
          tone="primary"
          message="Tap Log session after you play, or Start round robin when three or four of you are on court."
          hasButtons={false}
        />
      ) : (
        <Section title="Recent">
          {recentEntries.map((entry) => (
            <SessionCard key={entry.session.id} entry={entry} now={now} />
          ))}
        </Section>
      )}
    </HeroScreen>
  );
}
