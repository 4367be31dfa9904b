import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { joinDetails } from '../../format/text';
import { AppText } from '../ui/AppText';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

interface CourtRowProps {
  /** Decorative, and left out where a narrow screen or large text needs the room. */
  leading: ReactNode;
  name: string;
  subtitle: string;
  badges?: readonly BadgeProps[];
  /** A button beside the row's own touch target. */
  action: ReactNode;
  onPress: () => void;
}

const CARD_PADDING = 14;
const MIN_WIDTH_FOR_LEADING = 360;

export function CourtRow({ leading, name, subtitle, badges = [], action, onPress }: CourtRowProps) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinDetails(name, subtitle, ...badges.map((badge) => badge.label))}
        onPress={onPress}
        style={styles.summary}
      >
        {width / fontScale >= MIN_WIDTH_FOR_LEADING && leading}
        <View style={styles.details}>
          <AppText variant="row" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="help" color="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
          {badges.length > 0 && (
            <View style={styles.badges}>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </View>
          )}
        </View>
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, gap: spacing.small, paddingVertical: 0, paddingHorizontal: CARD_PADDING },
  summary: {
    ...layout.row,
    ...layout.fill,
    alignItems: 'flex-start',
    paddingVertical: CARD_PADDING,
  },
  details: { ...layout.fill, alignSelf: 'center' },
  badges: { ...layout.wrap, columnGap: 6, rowGap: spacing.tiny, marginTop: 6 },
});
