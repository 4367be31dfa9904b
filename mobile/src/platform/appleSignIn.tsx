import type { AppleCredential } from '@dinkbook/core';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes } from '../constants/theme';

export interface AppleButtonProps {
  isDark: boolean;
  onPress: () => void;
}

export interface AppleSignIn {
  Button: ComponentType<AppleButtonProps>;
  /** Resolves with null when the user cancels. */
  requestCredential: () => Promise<AppleCredential | null>;
}

function AppleButton({ isDark, onPress }: AppleButtonProps) {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? WHITE : BLACK}
      cornerRadius={radii.button}
      style={styles.button}
      onPress={onPress}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestCredential(): Promise<AppleCredential | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      // Expo passes the nonce to Apple unhashed, and the token must not reveal the raw one.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken) throw new Error('signInAsync returned no identityToken');
    const displayName = (fullName && formatFullName(fullName)) || null;
    return { identityToken, authorizationCode, nonce, displayName };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export const nativeAppleSignIn: AppleSignIn = { Button: AppleButton, requestCredential };

const styles = StyleSheet.create({
  button: { height: sizes.control, width: '100%' },
});
