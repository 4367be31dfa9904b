import type { StatsRange } from '@dinkbook/core';

import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { formatPeriod } from './statsText';

export function EmptyRangeState({
  range,
  onShowAll,
}: {
  range: StatsRange;
  onShowAll: () => void;
}) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="calendar"
      tone="win"
      title={`No sessions in the last ${formatPeriod(range)}`}
      message="Your earlier sessions are all still here."
    >
      <Button label="Show all time" onPress={onShowAll} />
      <Button
        label="Log session"
        variant="secondary"
        onPress={() => navigation.navigate('LogSession')}
      />
    </EmptyState>
  );
}
