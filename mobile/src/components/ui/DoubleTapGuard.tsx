import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../hooks/useAction';

/** Ignores touches just after it mounts, for controls that appear under the finger that tapped. */
export function DoubleTapGuard({ style, ...viewProps }: ViewProps) {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return <View {...viewProps} collapsable={false} style={[style, isBlocking && styles.blocking]} />;
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: 'none' },
});
