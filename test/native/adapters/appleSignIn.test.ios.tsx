import { nativeAppleSignIn } from '@dinkbook/mobile/src/platform/appleSignIn';
import { expect, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  AppleAuthenticationButtonStyle,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
  formatFullName: ({ givenName, familyName }) => [givenName, familyName].filter(Boolean).join(' '),
}));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));

function mockAppleResponse(fullName: object) {
  signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code', fullName });
}

const createCodedError = (code: string) => Object.assign(new Error(code), { code });

test('gives Apple the digest of the nonce, and asks for the name and e-mail', async () => {
  mockAppleResponse({});

  await nativeAppleSignIn.requestCredential();

  expect(signInAsync).toHaveBeenCalledWith({
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    nonce: 'SHA-256(raw-nonce)',
  });
});

test('returns the token, the code, the raw nonce and the name', async () => {
  mockAppleResponse({ givenName: 'Alex', familyName: 'Rivera' });

  expect(await nativeAppleSignIn.requestCredential()).toEqual({
    identityToken: 'token',
    authorizationCode: 'code',
    nonce: 'raw-nonce',
    displayName: 'Alex Rivera',
  });
});

test('returns no name after the first authorization', async () => {
  mockAppleResponse({ givenName: null, familyName: null });

  expect(await nativeAppleSignIn.requestCredential()).toMatchObject({ displayName: null });
});

test('resolves with null when the user cancels', async () => {
  signInAsync.mockRejectedValue(createCodedError('ERR_REQUEST_CANCELED'));

  expect(await nativeAppleSignIn.requestCredential()).toBeNull();
});

test('rejects on any other failure', async () => {
  signInAsync.mockRejectedValue(createCodedError('ERR_REQUEST_FAILED'));

  await expect(nativeAppleSignIn.requestCredential()).rejects.toThrow('ERR_REQUEST_FAILED');
});

test('the native button is white on a dark screen', () => {
  render(<nativeAppleSignIn.Button isDark onPress={jest.fn()} />);

  expect(screen.root.props.buttonStyle).toBe(AppleAuthenticationButtonStyle.WHITE);
});

test('the native button reports a press', () => {
  const onPress = jest.fn();
  render(<nativeAppleSignIn.Button isDark={false} onPress={onPress} />);

  fireEvent(screen.root, 'buttonPress');

  expect(onPress).toHaveBeenCalledTimes(1);
});
