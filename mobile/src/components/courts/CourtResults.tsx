import { MAX_COURT_RESULTS, type Court } from '@dinkbook/core';

import { useAdapters } from '../../context/appContexts';
import { formatCount } from '../../format/text';
import { useAppNavigation } from '../../navigation/routes';
import type { Region } from '../../platform/region';
import type { BadgeProps } from '../ui/Badge';
import { IconTile } from '../ui/Icon';
import { Section } from '../ui/Section';
import { BookButton } from './BookButton';
import { formatDistance, SETTING_LABELS } from './courtLabels';
import { CourtMapCard } from './CourtMapCard';
import { CourtRow } from './CourtRow';
import { DataCredit } from './DataCredit';

function listBadges(court: Court, { distanceUnit }: Region): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (court.status === 'pending') badges.push({ label: 'Pending', tone: 'notice' });
  if (court.distanceKm !== null) {
    badges.push({ label: formatDistance(court.distanceKm, distanceUnit), tone: 'primary' });
  }
  if (court.courtsCount !== null) badges.push({ label: formatCount(court.courtsCount, 'court') });
  if (court.indoor !== 'unknown') badges.push({ label: SETTING_LABELS[court.indoor] });
  return badges;
}

export function CourtResults({ title, courts }: { title: string; courts: readonly Court[] }) {
  const navigation = useAppNavigation();
  const { region } = useAdapters();
  const openCourt = (court: Court) => navigation.navigate('CourtDetail', { court });
  const countText = formatCount(courts.length, 'place');
  return (
    <>
      <CourtMapCard courts={courts} onCourtPress={openCourt} />
      <Section
        title={title}
        detail={courts.length === MAX_COURT_RESULTS ? `First ${countText}` : countText}
      >
        {courts.map((court) => (
          <CourtRow
            key={court.id}
            leading={<IconTile name="location" tone="win" />}
            name={court.name}
            subtitle={court.address}
            badges={listBadges(court, region)}
            action={<BookButton court={court} isCompact />}
            onPress={() => openCourt(court)}
          />
        ))}
      </Section>
      <DataCredit />
    </>
  );
}
