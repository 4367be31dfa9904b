import type { Person } from '@dinkbook/core';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatPersonName } from '../../format/text';
import { AppText } from '../ui/AppText';

/** "You & Dana". Each name truncates by itself, so a long first name cannot hide the second. */
export function SideLabel({ people }: { people: readonly Person[] }) {
  return (
    <View style={styles.names}>
      {people.map((person, index) => (
        <AppText key={index} variant="row" numberOfLines={1} isDense style={styles.name}>
          {index > 0 && '& '}
          {formatPersonName(person)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    justifyContent: 'center',
    columnGap: spacing.tiny,
  },
  name: { maxWidth: '100%' },
});
