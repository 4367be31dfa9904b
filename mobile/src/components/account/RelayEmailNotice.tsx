import { isAppleRelayEmail, type User } from '@dinkbook/core';

import { useUser } from '../../hooks/useAccountSelector';
import { useAppNavigation } from '../../navigation/routes';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';

export function needsUsualEmail({ email }: User): boolean {
  return email === null || isAppleRelayEmail(email);
}

export function RelayEmailNotice({ onDismiss }: { onDismiss?: () => void }) {
  const navigation = useAppNavigation();
  if (!needsUsualEmail(useUser())) return null;
  return (
    <Notice
      icon="mail"
      tone="primary"
      title="Help your partners find you"
      message="Apple hid your e-mail. Add the one they know, and the sessions they log will count for you."
    >
      <Chip
        role="button"
        label="Add my usual e-mail"
        onPress={() => navigation.navigate('Contact', { kind: 'email' })}
      />
      {onDismiss && <Chip role="button" label="Not now" onPress={onDismiss} />}
    </Notice>
  );
}
