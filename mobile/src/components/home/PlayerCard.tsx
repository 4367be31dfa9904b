import { getMonthIndex, getMonthTotals, type ZonedTime } from '@dinkbook/core';
import { View } from 'react-native';

import { formatDayInSentence, toWallClock } from '../../format/dates';
import { formatRecord } from '../../format/text';
import { useUser } from '../../hooks/useAccountSelector';
import { usePlayHistory } from '../../hooks/usePlayHistory';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { FigureRow } from '../ui/FigureRow';
import { layout } from '../ui/layout';

function getGreeting(now: ZonedTime): string {
  const hour = toWallClock(now).hour();
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function PlayerCard({ now }: { now: ZonedTime }) {
  const name = useUser().displayName ?? '';
  const history = usePlayHistory();
  const { sessionCount, sets } = getMonthTotals(history, getMonthIndex(now));
  const [lastEntry] = history.entries;
  return (
    <Card>
      <View style={layout.row}>
        <Avatar person={{ name, isViewer: true }} size={48} />
        <View style={layout.fill}>
          <AppText variant="heading" numberOfLines={2} isDense>
            {getGreeting(now)}, {name}
          </AppText>
          <AppText variant="help" color="muted">
            {lastEntry
              ? `Last played ${formatDayInSentence(lastEntry.start, now)}`
              : 'Ready when you are'}
          </AppText>
        </View>
      </View>
      <FigureRow
        figures={[
          {
            value: String(sessionCount),
            label: `${sessionCount === 1 ? 'session' : 'sessions'} this month`,
          },
          { value: formatRecord(sets), label: 'sets W–L' },
        ]}
      />
    </Card>
  );
}
