import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

export function Wordmark() {
  return (
    <AppText
      role="heading"
      aria-label="Dinkbook"
      variant="figure"
      color="onHero"
      style={styles.wordmark}
    >
      Dinkbook
      <AppText variant="figure" color="ball">
        .
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  wordmark: { letterSpacing: -0.7, paddingVertical: 7 },
});
