import { networkInterfaces } from 'node:os';

import { DEVICE_PANEL_PATH } from '../app/deviceState';
import { LOOPBACK_HOST } from './listen';
import { ACCOUNT_HOLDERS, LATE_JOINER } from './samples/players';
import { StartupError } from './StartupError';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface)
    throw new StartupError('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}

export function formatBanner(appPort: number, apiPort: number, isOpenToLan: boolean): string {
  const origin = `http://${isOpenToLan ? findLanAddress() : LOOPBACK_HOST}`;
  const [firstEmail, ...otherEmails] = ACCOUNT_HOLDERS.map((player) => player.email);
  const networkNote = isOpenToLan
    ? 'Anyone on this network can read the inbox.'
    : 'For a phone on the same network: npm run dev -- --lan';
  return `
Dinkbook is ready at ${origin}:${appPort}

  Sign in as   ${firstEmail}  (the code appears here and in the inbox)
  Partners     ${otherEmails.join(', ')}
  Newcomer     ${LATE_JOINER.email}  (has past sessions, and no account until you sign in)

  Inbox        ${origin}:${apiPort}
  API          ${origin}:${apiPort}/api
  Device       ${origin}:${appPort}${DEVICE_PANEL_PATH}  (permissions and Health workouts)

${networkNote}
Press Ctrl+C to stop.
`;
}
