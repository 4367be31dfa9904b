import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { PartnerEditor } from '../components/partners/PartnerEditor';
import { usePartners } from '../hooks/useAccountSelector';
import type { ScreenProps } from '../navigation/routes';

export function PartnerScreen({ navigation, route }: ScreenProps<'Partner'>) {
  const isFocused = useIsFocused();
  const partner = usePartners().find(({ id }) => id === route.params.partnerId);

  // The partner was deleted on another device, or its refused write was discarded.
  useEffect(() => {
    if (!partner && isFocused) navigation.goBack();
  }, [partner, isFocused, navigation]);

  return partner ? <PartnerEditor key={partner.id} partner={partner} /> : null;
}
