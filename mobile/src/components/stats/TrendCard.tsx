import { MONTHS_PER_YEAR, type MonthTotals } from '@dinkbook/core';
import { memo, useState } from 'react';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SectionLink } from '../ui/Section';
import { CardHeader } from './CardHeader';
import { TrendChart } from './TrendChart';
import { TrendTable } from './TrendTable';

/** Keeps the bars visible when one session is dated decades back. */
const MAX_YEAR_COUNT = 10;

export const TrendCard = memo(function TrendCard({ trend }: { trend: readonly MonthTotals[] }) {
  const [showsTable, setShowsTable] = useState(false);
  const months = trend.slice(-MAX_YEAR_COUNT * MONTHS_PER_YEAR);
  return (
    <Card role="group" aria-label="Monthly trend">
      <CardHeader title="Monthly trend">
        <SectionLink
          label={showsTable ? 'Show chart' : 'Show table'}
          onPress={() => setShowsTable(!showsTable)}
        />
      </CardHeader>
      {showsTable ? <TrendTable months={months} /> : <TrendChart months={months} />}
      {months.length < trend.length && (
        <AppText variant="help" color="muted">
          {`Showing the last ${MAX_YEAR_COUNT} years.`}
        </AppText>
      )}
    </Card>
  );
});
