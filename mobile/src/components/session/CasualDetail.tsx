import { getCasualSets, type HistoryEntry, type Session, type SessionPlayer } from '@dinkbook/core';

import { useAdapters } from '../../context/appContexts';
import { formatClockTime, formatDuration, formatFullDate } from '../../format/dates';
import { formatSessionTitle } from '../../format/sessions';
import { formatPersonName, formatRecord, joinDetails } from '../../format/text';
import { useUser } from '../../hooks/useAccountSelector';
import { useOpenPerson } from '../../hooks/useOpenPerson';
import { usePlayHistory } from '../../hooks/usePlayHistory';
import { useAppNavigation } from '../../navigation/routes';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { CardList } from '../ui/Card';
import { FigureRow } from '../ui/FigureRow';
import { HeroTitle } from '../ui/HeroScreen';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SessionDetailLayout } from './SessionDetailLayout';
import { createSessionTemplate } from './sessionTemplates';

function PlayerRow({ session, player }: { session: Session; player: SessionPlayer }) {
  const person = usePlayHistory().directory.resolvePlayer(session, player);
  const sets = getCasualSets(session, player);
  return (
    <ListRow
      leading={<Avatar person={person} />}
      title={formatPersonName(person)}
      subtitle={joinDetails(
        player.userId === session.creatorId && 'Logged this',
        !sets && 'Sets not entered',
      )}
      trailing={sets && <AppText variant="result">{formatRecord(sets)}</AppText>}
      hasChevron={false}
      onPress={useOpenPerson(person)}
    />
  );
}

export function CasualDetail({ entry }: { entry: HistoryEntry }) {
  const { session, start, sets } = entry;
  const navigation = useAppNavigation();
  const { region } = useAdapters();
  const isCreator = useUser().id === session.creatorId;

  function logAgain() {
    const { court, partnerIds } = createSessionTemplate(entry);
    navigation.navigate('LogSession', { court, partnerIds });
  }

  function editSession() {
    navigation.navigate('EditSession', { sessionId: session.id });
  }

  return (
    <SessionDetailLayout
      entry={entry}
      mainAction={
        isCreator
          ? { label: 'Edit', onPress: editSession }
          : { label: 'Log another', onPress: logAgain }
      }
      hero={
        <>
          <HeroTitle
            emblem={<Icon name="people" size={48} color="onHero" />}
            title={formatSessionTitle(session)}
            subtitle={joinDetails(
              formatFullDate(start),
              formatClockTime(start, region.uses24HourClock),
            )}
          />
          <FigureRow
            isOnHero
            figures={[
              { value: formatDuration(session.durationMin), label: 'on court' },
              { value: formatRecord(sets), label: sets ? 'your sets W–L' : 'sets not entered' },
            ]}
          />
        </>
      }
    >
      <Section title="Players">
        <CardList>
          {session.players.map((player) => (
            <PlayerRow key={player.id} session={session} player={player} />
          ))}
        </CardList>
      </Section>
    </SessionDetailLayout>
  );
}
