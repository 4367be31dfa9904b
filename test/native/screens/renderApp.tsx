import { fork } from 'node:child_process';
import { once } from 'node:events';

import { createApp } from '@dinkbook/mobile/src/createApp';
import { afterAll, beforeAll, jest } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { createTestDevice } from '../../support/testDevice';
import { createOfflineDevice } from '../../support/testDeviceHistory';

const WAIT_OPTIONS = { timeout: 10_000 };

let backendProcess;
let backend;

beforeAll(async () => {
  backendProcess = fork(require.resolve('./backendProcess.ts'), { execArgv: ['--import', 'tsx'] });
  [backend] = await once(backendProcess, 'message');
});

afterAll(() => backendProcess.disconnect());

export async function readLatestCode(email: string): Promise<string> {
  backendProcess.send(email);
  const [code] = await once(backendProcess, 'message');
  return code;
}

export const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name }, WAIT_OPTIONS);
export const findText = (text: string | RegExp) => screen.findByText(text, {}, WAIT_OPTIONS);

export async function pressControl(name: string | RegExp, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name }, WAIT_OPTIONS);
  await act(async () => fireEvent.press(control));
}

/** Presses the control around a labelled child. Testing Library does not join labels into a name. */
export async function pressLabel(label: string) {
  const [child] = await screen.findAllByLabelText(label, {}, WAIT_OPTIONS);
  await act(async () => fireEvent.press(child));
}

export async function waitForTextRemoval(text: string) {
  await waitFor(() => {
    if (screen.queryByText(text)) throw new Error(`The text "${text}" is still on the screen`);
  }, WAIT_OPTIONS);
}

/** Renders the whole app. By default it is offline, signed in as Alex with one round robin. */
export async function renderApp({ isSignedIn = true, ...adapterOverrides } = {}) {
  const device = isSignedIn
    ? await createOfflineDevice(backend.history)
    : createTestDevice(backend);
  const adapters = {
    ...device.createAdapters(),
    appleSignIn: null,
    location: { getPermission: async () => 'promptable', requestPosition: jest.fn() },
    links: { openUrl: jest.fn(), openAppSettings: jest.fn() },
    sharing: { shareText: jest.fn() },
    haptics: { playSelection: jest.fn(), playImpact: jest.fn() },
    region: { regionCode: 'US', distanceUnit: 'mi', uses24HourClock: false },
    CourtMap: null,
    DateTimePicker: () => null,
    ...adapterOverrides,
  };
  const App = createApp(adapters);
  render(<App />);
  await findButton(isSignedIn ? 'Log session' : 'Send code');
  return { adapters, device };
}
