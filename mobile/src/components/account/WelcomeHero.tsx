import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { CourtIllustration } from './CourtIllustration';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'trophy', text: 'Round robins with live standings' },
  { icon: 'flash', text: 'Log a session in seconds, even offline' },
  { icon: 'people', text: 'Partners get it too, whenever they join' },
];

export function WelcomeHero() {
  return (
    <View style={styles.hero}>
      <CourtIllustration />
      <AppText variant="title" color="onHero" style={styles.headline}>
        One keeps score.{'\n'}Everyone gets the credit.
      </AppText>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={layout.row}>
          <Icon name={icon} color="ball" />
          <AppText variant="label" color="onHero" style={layout.fill}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: spacing.medium, paddingBottom: spacing.tiny },
  headline: { marginVertical: spacing.tiny },
});
