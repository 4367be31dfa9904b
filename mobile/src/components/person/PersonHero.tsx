import type { Person, PersonStats, ZonedTime } from '@dinkbook/core';

import { formatDayInSentence } from '../../format/dates';
import { joinDetails } from '../../format/text';
import { createThemedStyles } from '../../hooks/useTheme';
import { listPlayFigures } from '../stats/statsText';
import { Avatar } from '../ui/Avatar';
import { FigureRow } from '../ui/FigureRow';
import { HeroTitle } from '../ui/HeroScreen';
import { usePartnerOwnerLabel } from './usePartnerOwnerLabel';

interface PersonHeroProps {
  person: Person;
  stats: PersonStats | null;
  now: ZonedTime;
}

export function PersonHero({ person, stats, now }: PersonHeroProps) {
  const styles = useStyles();
  const ownerLabel = usePartnerOwnerLabel(person) ?? 'Your partner';
  return (
    <>
      <HeroTitle
        emblem={<Avatar person={person} size={76} style={styles.avatar} />}
        title={person.name}
        subtitle={joinDetails(
          person.userId ? 'On Dinkbook' : ownerLabel,
          stats && `last played ${formatDayInSentence(stats.lastPlayed, now)}`,
        )}
      />
      {stats && (
        <FigureRow
          isOnHero
          figures={[
            ...listPlayFigures(stats),
            { value: `#${stats.partnerRank}`, label: 'partner' },
          ]}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: { borderWidth: 2, borderColor: colors.onHero },
}));
