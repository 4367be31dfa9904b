import { countSets, type SetRecord } from '@dinkbook/core';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { RecordBar } from '../stats/Bars';
import { CardHeader } from '../stats/CardHeader';
import { formatSpokenRecord, formatWinPercentage } from '../stats/statsText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';

interface RecordCardProps extends PropsWithChildren {
  title: string;
  sets: SetRecord;
  emptyMessage: string;
}

export function RecordCard({ title, sets, emptyMessage, children }: RecordCardProps) {
  if (countSets(sets) === 0) {
    return (
      <Card style={layout.stack}>
        <CardHeader title={title} />
        <AppText variant="help" color="muted">
          {emptyMessage}
        </AppText>
      </Card>
    );
  }
  return (
    <Card>
      <View
        accessible
        role="group"
        aria-label={`${title}: ${formatSpokenRecord(sets)}`}
        style={layout.stack}
      >
        <CardHeader title={title}>
          <AppText variant="help" color="muted" isDense>
            {`${formatWinPercentage(sets)} won`}
          </AppText>
        </CardHeader>
        <View style={layout.row}>
          <AppText variant="result" color="win">{`${sets.won} W`}</AppText>
          <View style={layout.fill}>
            <RecordBar sets={sets} />
          </View>
          <AppText variant="result" color="loss">{`${sets.lost} L`}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}
