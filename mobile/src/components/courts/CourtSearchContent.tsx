import { useAdapters } from '../../context/appContexts';
import { useCourtSearch } from '../../hooks/useCourtSearch';
import { useAppNavigation } from '../../navigation/routes';
import { getErrorMessage } from '../../services/errors';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { EmptyState, LoadingState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { formatDistance } from './courtLabels';
import { CourtResults } from './CourtResults';
import { RecentCourts } from './RecentCourts';
import type { NearMe } from './useNearMe';

const NEAR_ME_RADIUS_KM = 80;

interface CourtSearchContentProps {
  searchText: string;
  onSearchTextChange: (text: string) => void;
  nearMe: NearMe;
}

export function CourtSearchContent({
  searchText,
  onSearchTextChange,
  nearMe,
}: CourtSearchContentProps) {
  const navigation = useAppNavigation();
  const { region } = useAdapters();
  const area =
    nearMe.state.status === 'found'
      ? { ...nearMe.state.coordinates, radius: NEAR_ME_RADIUS_KM }
      : null;
  const { status, courts, error, retrySearch } = useCourtSearch({ q: searchText, ...area });
  const hasText = searchText.trim() !== '';

  if (status === 'idle') {
    const emptyState = (
      <EmptyState
        icon="location"
        title="Find a place to play"
        message="Search by town or court name. Your recent courts will show up here."
      />
    );
    return <RecentCourts onSearch={onSearchTextChange} emptyState={emptyState} />;
  }

  if (status === 'offline') {
    const emptyState = (
      <EmptyState
        icon="time"
        tone="violet"
        title="No recent courts yet"
        message="You can still log a session and type the court’s name."
      >
        <Button
          label="Log session"
          variant="secondary"
          onPress={() => navigation.navigate('LogSession')}
        />
      </EmptyState>
    );
    return (
      <>
        <Notice icon="cloud-offline-outline" title="Offline – showing recent courts">
          {Boolean(error) && <Chip role="button" label="Try again" onPress={retrySearch} />}
        </Notice>
        <RecentCourts emptyState={emptyState} />
      </>
    );
  }

  if (status === 'loading') return <LoadingState message="Looking for courts…" />;

  if (status === 'error') {
    return (
      <EmptyState
        icon="alert-circle"
        tone="loss"
        title="Couldn’t search courts"
        message={getErrorMessage(error)}
      >
        <Button label="Try again" variant="secondary" onPress={retrySearch} />
      </EmptyState>
    );
  }

  if (courts.length === 0) {
    const radiusText = formatDistance(NEAR_ME_RADIUS_KM, region.distanceUnit);
    return (
      <EmptyState
        icon="search"
        title={area ? `No courts within ${radiusText}` : 'No courts found'}
        message="Try a nearby town, or suggest the court that’s missing."
      >
        {area && hasText && <Button label="Search everywhere" onPress={nearMe.toggleNearMe} />}
      </EmptyState>
    );
  }

  return <CourtResults title={area ? 'Nearest first' : 'Best matches'} courts={courts} />;
}
