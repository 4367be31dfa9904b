import type { AppleCredential } from '@dinkbook/core';
import type { ComponentType } from 'react';

export interface AppleButtonProps {
  isDark: boolean;
  onPress: () => void;
}

export interface AppleSignIn {
  Button: ComponentType<AppleButtonProps>;
  /** Resolves with null when the user cancels. */
  requestCredential: () => Promise<AppleCredential | null>;
}
