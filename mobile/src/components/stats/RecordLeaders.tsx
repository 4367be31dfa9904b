import {
  countSets,
  findRecordLeader,
  MIN_RANKED_SET_COUNT,
  type PersonTotals,
  type RecordKind,
} from '@dinkbook/core';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../navigation/routes';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';

const LEADER_TEXT = {
  together: {
    title: 'Best together',
    color: 'win',
    verb: 'Won',
    outcome: 'won',
    requirement: 'with one teammate',
  },
  against: {
    title: 'Toughest opponent',
    color: 'loss',
    verb: 'Lost',
    outcome: 'lost',
    requirement: 'against one player',
  },
} as const;

interface RecordLeadersProps {
  people: readonly PersonTotals[];
}

function LeaderCard({ people, kind }: RecordLeadersProps & { kind: RecordKind }) {
  const navigation = useAppNavigation();
  const { title, color, verb, outcome, requirement } = LEADER_TEXT[kind];
  const leader = findRecordLeader(people, kind);
  const heading = (
    <AppText variant="caption" color={leader ? color : 'muted'} isDense>
      {title}
    </AppText>
  );
  if (!leader) {
    return (
      <Card style={styles.card}>
        {heading}
        <AppText variant="help" color="muted">
          {`Needs ${MIN_RANKED_SET_COUNT} sets ${requirement}.`}
        </AppText>
      </Card>
    );
  }

  const { person } = leader;
  const sets = leader[kind];
  const result = `${verb} ${sets[outcome]} of ${countSets(sets)} sets`;
  return (
    <Card
      onPress={() => navigation.navigate('Person', { personKey: person.key })}
      style={styles.card}
    >
      {heading}
      <View style={styles.person}>
        <Avatar person={person} size={32} />
        <AppText variant="row" numberOfLines={2} isDense style={layout.fill}>
          {person.name}
        </AppText>
      </View>
      <AppText variant="help" color="muted">
        {result}
      </AppText>
    </Card>
  );
}

export function RecordLeaders({ people }: RecordLeadersProps) {
  if (people.every(({ together, against }) => countSets(together) + countSets(against) === 0))
    return null;
  return (
    <View style={styles.row}>
      <LeaderCard people={people} kind="together" />
      <LeaderCard people={people} kind="against" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  card: {
    ...layout.fill,
    gap: spacing.small,
    padding: spacing.medium,
    paddingRight: spacing.small,
  },
  person: { ...layout.row, gap: spacing.small },
});
