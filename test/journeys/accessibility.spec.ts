import { createPut, signUp } from '../support/apiClient';
import { buildPartner } from '../support/apiClientPayloads';
import {
  visitProfileScreens,
  visitRoundRobinScreens,
  visitSessionScreens,
  visitSignUpScreens,
} from './screenTour';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const LONG_NAMES = [
  'Bartholomew Featherstonehaugh-Cholmondel',
  'María de los Ángeles Fernández Gutiérrez',
  'W'.repeat(40),
];

const DISPLAYS = [
  { colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { colorScheme: 'dark', viewport: { width: 430, height: 932 } },
];

/** Runs in the page. Lists the controls that are under 44 points or run off the side. */
function listUndersizedOrClippedControls(controls: HTMLElement[]) {
  return controls
    .filter((control) => {
      const { width, height, left, right } = control.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < 44 || left < 0 || right > window.innerWidth;
    })
    .map((control) => control.ariaLabel ?? control.textContent);
}

const createInspector = (page) => (screenName: string) =>
  test.step(screenName, async () => {
    await expectAccessible(page);
    const controls = page
      .locator('[role=button], [role=radio], [role=checkbox], [role=tab]')
      .filter({ visible: true });
    await expect.poll(() => controls.evaluateAll(listUndersizedOrClippedControls)).toEqual([]);
  });

for (const display of DISPLAYS) {
  const displayName = `${display.colorScheme} at ${display.viewport.width} wide`;

  test(`the sign-up and empty screens are accessible, ${displayName}`, async ({
    server,
    openDevice,
  }) => {
    const { page } = await openDevice(display);
    await visitSignUpScreens(page, server.mail, createInspector(page));
  });

  for (const [area, visitScreens] of Object.entries({
    'round robin': visitRoundRobinScreens,
    session: visitSessionScreens,
    profile: visitProfileScreens,
  })) {
    test(`the ${area} screens are accessible with long names, ${displayName}`, async ({
      server,
      openDevice,
    }) => {
      const account = await signUp(server, { displayName: 'A'.repeat(40) });
      await account.saveWrites(
        ...LONG_NAMES.map((name) => createPut('partners', buildPartner({ name }))),
      );
      const { page } = await openDevice({ ...display, account });
      await visitScreens(page, createInspector(page));
    });
  }
}
