import { ActivityIndicator } from 'react-native';

import { useAdapters } from '../../context/appContexts';
import { useAction } from '../../hooks/useAction';
import { useColors } from '../../hooks/useTheme';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import type { NearMe } from './useNearMe';

export function NearMeChip({ state: { status }, toggleNearMe }: NearMe) {
  const colors = useColors();
  const isDenied = status === 'denied';
  const isSelected = status === 'found';
  const leading =
    status === 'locating' ? (
      <ActivityIndicator aria-hidden color={colors.primary} />
    ) : (
      <Icon
        name={isSelected ? 'checkmark' : 'navigate'}
        size={18}
        color={isDenied ? 'muted' : 'primary'}
      />
    );
  return (
    <Chip
      label="Near me"
      aria-busy={status === 'locating'}
      disabled={isDenied}
      isSelected={isSelected}
      leading={leading}
      onPress={toggleNearMe}
    />
  );
}

/** Explains why "Near me" has no position. It renders nothing in the other states. */
export function LocationNotice({ state: { status }, toggleNearMe }: NearMe) {
  const openSettings = useAction(useAdapters().links.openAppSettings);
  if (status === 'denied') {
    return (
      <Notice
        icon="location-outline"
        tone="primary"
        title="Location is off"
        message="You can still search by town or court name."
      >
        <Chip role="button" label="Open Settings" onPress={openSettings.run} />
      </Notice>
    );
  }
  if (status === 'unavailable') {
    return (
      <Notice
        icon="location-outline"
        title="Couldn’t find where you are"
        message="Check that location services are on, or search by town."
      >
        <Chip role="button" label="Try again" onPress={toggleNearMe} />
      </Notice>
    );
  }
  return null;
}
