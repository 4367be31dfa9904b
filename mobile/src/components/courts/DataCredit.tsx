import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { useOpenUrl } from './useOpenUrl';

const CREDITS = [
  { label: '© OpenStreetMap contributors', url: 'https://www.openstreetmap.org/copyright' },
  { label: 'GeoNames', url: 'https://www.geonames.org/' },
];

/** The attribution that the licences of the directory's sources require. */
export function DataCredit() {
  const openUrl = useOpenUrl();
  return (
    <View style={styles.credits}>
      {CREDITS.map(({ label, url }) => (
        <Touchable key={url} role="link" onPress={() => openUrl(url)} style={styles.link}>
          <AppText variant="help" color="muted" align="center" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { ...layout.wrap, justifyContent: 'center', columnGap: spacing.gutter, rowGap: 0 },
  link: { justifyContent: 'center', minHeight: sizes.touchTarget },
  label: { textDecorationLine: 'underline' },
});
