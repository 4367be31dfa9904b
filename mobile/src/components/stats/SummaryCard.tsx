import { countSets, type RangeStats, type StatsRange } from '@dinkbook/core';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatCount, formatRecord } from '../../format/text';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FigureRow } from '../ui/FigureRow';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { RecordBar } from './Bars';
import { CardHeader } from './CardHeader';
import { formatPeriod, formatWinPercentage, listPlayFigures } from './statsText';

interface HeadlineFigureProps {
  value: string;
  label: string;
  align: 'left' | 'right';
}

function HeadlineFigure({ value, label, align }: HeadlineFigureProps) {
  return (
    <View accessible role="group" aria-label={`${value} ${label}`}>
      <AppText variant="title" align={align}>
        {value}
      </AppText>
      <AppText variant="help" color="muted" align={align} isDense>
        {label}
      </AppText>
    </View>
  );
}

function describeChange(change: number) {
  const points = formatCount(Math.abs(change), 'point');
  if (change > 0) return { icon: 'trending-up', color: 'win', text: `Up ${points} from` } as const;
  if (change < 0)
    return { icon: 'trending-down', color: 'loss', text: `Down ${points} from` } as const;
  return { icon: 'remove', color: 'muted', text: 'The same as' } as const;
}

function WinPercentageChange({ change, range }: { change: number; range: StatsRange }) {
  const { icon, color, text } = describeChange(change);
  return (
    <View style={styles.change}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="help" color={color} style={layout.fill}>
        {`${text} the ${formatPeriod(range)} before`}
      </AppText>
    </View>
  );
}

export function SummaryCard({ stats, range }: { stats: RangeStats; range: StatsRange }) {
  const { sets, people, winPercentageChange } = stats;
  const peopleFigure = {
    value: String(people.length),
    label: people.length === 1 ? 'person' : 'people',
  };
  return (
    <Card>
      {sets && countSets(sets) > 0 ? (
        <>
          <View style={styles.headline}>
            <HeadlineFigure value={formatRecord(sets)} label="sets W–L" align="left" />
            <HeadlineFigure value={formatWinPercentage(sets)} label="sets won" align="right" />
          </View>
          <RecordBar sets={sets} />
        </>
      ) : (
        <View style={layout.stack}>
          <CardHeader title="No sets entered" />
          <AppText variant="help" color="muted">
            Enter sets when you log, or score a round robin, to see your wins and losses.
          </AppText>
        </View>
      )}
      {winPercentageChange !== null && (
        <WinPercentageChange change={winPercentageChange} range={range} />
      )}
      <FigureRow figures={[...listPlayFigures(stats), peopleFigure]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { ...layout.wrap, justifyContent: 'space-between' },
  change: { ...layout.row, gap: spacing.small },
});
