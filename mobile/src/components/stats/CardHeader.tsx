import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';

/** A card's title. Its children appear at the right. */
export function CardHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={layout.row}>
      <AppText role="heading" variant="heading" isDense style={layout.fill}>
        {title}
      </AppText>
      {children}
    </View>
  );
}
