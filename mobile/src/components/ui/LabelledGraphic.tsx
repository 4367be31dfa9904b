import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Gives icons, avatars or bare figures the words that a screen reader says in their place. */
export function LabelledGraphic({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    // A flattened view would lose its label.
    <View role="img" aria-label={label} collapsable={false}>
      <View aria-hidden>{children}</View>
    </View>
  );
}
