import { AddPartnerCard } from '../components/person/AddPartnerCard';
import { JoinedAliases } from '../components/person/JoinedAliases';
import { LogSessionButton } from '../components/person/LogSessionButton';
import { NamesakeNotice } from '../components/person/NamesakeNotice';
import { PersonFacts } from '../components/person/PersonFacts';
import { PersonHero } from '../components/person/PersonHero';
import { PersonMenu } from '../components/person/PersonMenu';
import { RecentSets } from '../components/person/RecentSets';
import { RecordCard } from '../components/person/RecordCard';
import { SharedSessions } from '../components/person/SharedSessions';
import { usePersonProfile } from '../components/person/usePersonProfile';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { StackHeader } from '../components/ui/Header';
import { HeroScreen } from '../components/ui/HeroScreen';
import { Screen } from '../components/ui/Screen';
import { useNow } from '../hooks/useNow';
import type { ScreenProps } from '../navigation/routes';

export function PersonScreen({ route, navigation }: ScreenProps<'Person'>) {
  const now = useNow();
  const profile = usePersonProfile(route.params.personKey);
  if (!profile) {
    return (
      <Screen header={<StackHeader title="Player" />}>
        <EmptyState
          icon="person-remove"
          tone="neutral"
          title="This player is no longer listed"
          message="Sessions that you played together still count."
        >
          <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  const { person, stats, namesakes } = profile;
  return (
    <HeroScreen
      title={person.name}
      hero={<PersonHero person={person} stats={stats} now={now} />}
      trailing={<PersonMenu person={person} />}
      footer={<LogSessionButton person={person} />}
    >
      <NamesakeNotice suggestions={namesakes} />
      <AddPartnerCard person={person} />
      {stats ? (
        <>
          <RecordCard
            title="On the same side"
            sets={stats.together}
            emptyMessage="No sets yet. A round robin of four pairs you up."
          />
          <RecordCard
            title="Against each other"
            sets={stats.against}
            emptyMessage="No sets yet. Play a round robin, or mark them as your opponent when you log sets."
          >
            <RecentSets sets={stats.recentSets} />
          </RecordCard>
          <PersonFacts stats={stats} />
        </>
      ) : (
        <EmptyState
          icon="people"
          title="No sessions together yet"
          message="Log one, and your record with and against them starts here."
        />
      )}
      <JoinedAliases person={person} />
      {stats && <SharedSessions entries={stats.entries} now={now} />}
    </HeroScreen>
  );
}
