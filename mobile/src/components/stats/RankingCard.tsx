import type { PersonTotals } from '@dinkbook/core';
import type { PropsWithChildren } from 'react';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SectionLink } from '../ui/Section';
import { CardHeader } from './CardHeader';
import { PersonRow, type PersonMetric } from './PersonRow';

const VISIBLE_ROW_COUNT = 3;

interface RankingCardProps extends PropsWithChildren {
  title: string;
  /** In rank order. */
  people: readonly PersonTotals[];
  metric: PersonMetric;
  emptyMessage: string;
  onSeeAll: () => void;
}

export function RankingCard({
  title,
  people,
  metric,
  emptyMessage,
  onSeeAll,
  children,
}: RankingCardProps) {
  const [leader] = people;
  return (
    <Card role="group" aria-label={title}>
      <CardHeader title={title}>
        {leader && <SectionLink label="See all" onPress={onSeeAll} />}
      </CardHeader>
      {leader ? (
        people
          .slice(0, VISIBLE_ROW_COUNT)
          .map((totals, index) => (
            <PersonRow
              key={totals.person.key}
              totals={totals}
              rank={index + 1}
              metric={metric}
              maxSessionCount={leader.sessionCount}
            />
          ))
      ) : (
        <AppText variant="help" color="muted">
          {emptyMessage}
        </AppText>
      )}
      {children}
    </Card>
  );
}
