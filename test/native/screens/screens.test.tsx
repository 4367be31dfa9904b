import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform, Text } from 'react-native';

import {
  findButton,
  findText,
  pressControl,
  pressLabel,
  readLatestCode,
  renderApp,
  waitForTextRemoval,
} from './renderApp';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const STORAGE_ERROR_TEXT = /Couldn’t save on this phone/;

function rejectStorageWrites(device) {
  device.storage.shouldReject = ({ method }) => method === 'setItem';
}

async function openFirstScoreSheet() {
  await pressControl('Start round robin');
  await pressControl(/^Start with the last group/);
  await pressLabel('Winner of match 1:');
}

describe('signing in', () => {
  test('a new player reaches Home with a mailed code and a name', async () => {
    await renderApp({ isSignedIn: false });
    fireEvent.changeText(screen.getByLabelText('E-mail'), 'sam@example.com');
    await pressControl('Send code');
    await findText('Check your e-mail');
    fireEvent.changeText(screen.getByLabelText('Code'), await readLatestCode('sam@example.com'));
    await findButton('Continue');
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Sam');
    await pressControl('Continue');
    expect(await findText(/^Good \w+, Sam$/)).toBeOnTheScreen();
  });

  test('the Apple button requests a credential', async () => {
    const appleSignIn = {
      Button: ({ onPress }) => (
        <Text role="button" onPress={onPress}>
          Sign in with Apple
        </Text>
      ),
      requestCredential: jest.fn(async () => null),
    };
    await renderApp({ isSignedIn: false, appleSignIn });
    await pressControl('Sign in with Apple');
    expect(appleSignIn.requestCredential).toHaveBeenCalledTimes(1);
  });
});

describe('a score', () => {
  test('gives one haptic impact', async () => {
    const { adapters } = await renderApp();
    await openFirstScoreSheet();
    await pressControl('7');
    expect(adapters.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test('announces the new standings to a screen reader', async () => {
    await renderApp();
    await openFirstScoreSheet();
    await pressControl('7');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Standings: 1, You, won 1, \+4\. 1, Dana, won 1, \+4\. 3, Marco/),
    );
  });

  test('keeps its sheet open when storage rejects the write', async () => {
    const { device } = await renderApp();
    await openFirstScoreSheet();
    rejectStorageWrites(device);
    await pressControl('7');
    expect(await findText(STORAGE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Type scores')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  test('Back closes the score sheet and stays on the round robin', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp();
    await openFirstScoreSheet();
    const [, handleBack] = addEventListener.mock.lastCall;
    await act(async () => handleBack());
    await waitForTextRemoval('Type scores');
    expect(await findText('Standings')).toBeOnTheScreen();
  });
}

describe('Log session', () => {
  test('saves and shows the session on Home as not synced', async () => {
    await renderApp();
    await pressControl('Log session');
    await pressControl('Dana', 'checkbox');
    await pressControl('Save');
    expect(await findButton('with Dana')).toHaveTextContent(/Not synced/);
  });

  test('keeps its input when storage rejects the write', async () => {
    const { device } = await renderApp();
    await pressControl('Log session');
    await pressControl('Dana', 'checkbox');
    rejectStorageWrites(device);
    await pressControl('Save');
    expect(await findText(STORAGE_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Dana' })).toBeChecked();
  });
});

test('History opens a round robin’s result', async () => {
  await renderApp();
  await pressControl('History', TAB_ROLE);
  await findText('March 2025');
  await pressLabel('Round robin:');
  expect(await findText('You win')).toBeOnTheScreen();
});

test('Stats opens a person', async () => {
  await renderApp();
  await pressControl('Stats', TAB_ROLE);
  await pressControl('All', 'radio');
  await pressControl(/Dana/);
  expect(await findButton('Log session with Dana')).toBeOnTheScreen();
});

test('Courts opens the suggestion form', async () => {
  await renderApp();
  await pressControl('Courts', TAB_ROLE);
  await pressControl('Suggest a court');
  expect(await findText(/^Address/)).toBeOnTheScreen();
});

test('Profile has no Health switch on a device without Health', async () => {
  await renderApp();
  await pressControl('Profile');
  await findText('Hidden sessions');
  expect(screen.queryByText('Save to Apple Health')).toBeNull();
});

test('Partners opens a partner’s form', async () => {
  await renderApp();
  await pressControl('Profile');
  await pressControl(/^Partners/);
  await pressControl(/Dana/);
  expect(await screen.findByDisplayValue('dana@example.com')).toBeOnTheScreen();
});
