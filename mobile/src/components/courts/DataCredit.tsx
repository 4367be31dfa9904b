import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { useOpenUrl } from './useOpenUrl';

const CREDITS = [
  { label: 'Courts © OpenStreetMap contributors', url: 'https://www.openstreetmap.org/copyright' },
  { label: 'Towns from GeoNames (CC BY 4.0)', url: 'https://www.geonames.org/' },
];

/** The attribution that the licences of the directory's sources require. */
export function DataCredit() {
  const openUrl = useOpenUrl();
  return (
    <View style={styles.credits}>
      {CREDITS.map(({ label, url }) => (
        <Touchable key={url} role="link" onPress={() => openUrl(url)} style={styles.link}>
          <AppText variant="help" color="muted" align="center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { flexDirection: 'row', gap: spacing.gutter },
  link: { ...layout.fill, minHeight: sizes.touchTarget },
});
