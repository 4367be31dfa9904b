import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import {
  formatBye,
  formatMatchLabel,
  formatWinnerPrompt,
  selectPeople,
} from '../../format/roundRobin';
import { joinDetails } from '../../format/text';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { AvatarStack } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { LabelledGraphic } from '../ui/LabelledGraphic';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import type { MatchProps } from './MatchRow';
import type { MatchSide } from './matchSides';
import { SideLabel } from './SideLabel';

function SideBox({ match, people, side, onSelect }: MatchProps & { side: MatchSide }) {
  const styles = useStyles();
  const sidePeople = selectPeople(match[side], people);
  const content = (
    <>
      <LabelledGraphic label={onSelect ? formatWinnerPrompt(match) : 'On court:'}>
        <AvatarStack people={sidePeople} size={42} surfaceColor="fill" />
      </LabelledGraphic>
      <SideLabel people={sidePeople} />
    </>
  );
  if (!onSelect) return <View style={styles.sideBox}>{content}</View>;
  return (
    <Touchable
      onPress={() => onSelect({ matchId: match.id, winningSide: side })}
      style={styles.sideBox}
    >
      {content}
    </Touchable>
  );
}

export function CurrentMatchCard({
  onLayout,
  ...matchProps
}: MatchProps & Pick<ViewProps, 'onLayout'>) {
  const styles = useStyles();
  const { match, people, onSelect } = matchProps;
  const bye = formatBye(match, people);
  return (
    <Card
      role="group"
      aria-label={formatMatchLabel(match, people)}
      onLayout={onLayout}
      style={styles.card}
    >
      <View style={styles.header}>
        <AppText variant="heading" isDense>
          {joinDetails(`Match ${match.order}`, onSelect && 'Who won?')}
        </AppText>
        <Badge label={bye ?? 'On court'} tone="primary" />
      </View>
      <View style={styles.sides}>
        <SideBox {...matchProps} side="sideA" />
        <AppText variant="caption" color="muted" isDense style={styles.versus}>
          vs
        </AppText>
        <SideBox {...matchProps} side="sideB" />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 10, padding: spacing.medium, borderWidth: 2, borderColor: colors.primary },
  header: { ...layout.wrap, justifyContent: 'space-between' },
  sides: { flexDirection: 'row', gap: spacing.small },
  versus: { alignSelf: 'center' },
  sideBox: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.tiny,
    paddingVertical: 14,
    borderRadius: radii.button,
    backgroundColor: colors.fill,
  },
}));
