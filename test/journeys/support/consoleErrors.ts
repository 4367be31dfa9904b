import type { ConsoleMessage, Page } from '@playwright/test';

/** Chromium itself logs each API call that is refused or made offline. A 500 is never intended. */
function isFailedApiCall(message: ConsoleMessage): boolean {
  return (
    message.location().url.includes('/api/') &&
    message.text().startsWith('Failed to load resource') &&
    !message.text().includes('status of 500')
  );
}

/** Returns an array that collects the console errors and uncaught exceptions of `page`. */
export function collectConsoleErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !isFailedApiCall(message)) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
  return errors;
}
