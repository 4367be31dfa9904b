import type { Court } from '@dinkbook/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useAdapters } from '../../context/appContexts';
import { useColors, useIsDark } from '../../hooks/useTheme';
import type { CourtPin } from '../../platform/courtMap';

interface CourtMapCardProps {
  courts: readonly Court[];
  onCourtPress?: (court: Court) => void;
}

function hasCoordinates(court: Court): court is Court & CourtPin {
  return court.lat !== null && court.lng !== null;
}

/** Takes no space until the tiles are drawn, so a map that fails to load leaves no blank box. */
export function CourtMapCard({ courts, onCourtPress }: CourtMapCardProps) {
  const { CourtMap } = useAdapters();
  const colors = useColors();
  const isDark = useIsDark();
  const [isLoaded, setIsLoaded] = useState(false);
  const pins = useMemo(() => courts.filter(hasCoordinates), [courts]);

  function handlePinPress(courtId: string) {
    const court = courts.find(({ id }) => id === courtId);
    if (court) onCourtPress?.(court);
  }

  if (!CourtMap || pins.length === 0) {
    // The map unmounts here, and has to load again when there are pins.
    if (isLoaded) setIsLoaded(false);
    return null;
  }
  return (
    <View aria-hidden={!isLoaded} style={[styles.card, !isLoaded && styles.loading]}>
      <CourtMap
        pins={pins}
        isDark={isDark}
        pinColor={colors.primary}
        onPinPress={handlePinPress}
        onLoad={() => setIsLoaded(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { height: 190, borderRadius: radii.card, overflow: 'hidden' },
  loading: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    opacity: 0,
    pointerEvents: 'none',
  },
});
