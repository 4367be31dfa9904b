import type { Notifier } from '@dinkbook/mobile/src/platform/notifier';

export const noopNotifier: Notifier = {
  register: () => Promise.resolve(),
  onMessage: () => () => {},
};
