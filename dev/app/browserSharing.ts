import type { Sharing } from '@dinkbook/mobile/src/platform/sharing';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tagName: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tagName), properties);
}

/** Shows the text that a phone's share sheet would receive, and resolves once it is closed. */
export const browserSharing: Sharing = {
  shareText: (message) =>
    new Promise<void>((resolve) => {
      const dialog = createElement('dialog', { className: 'system-ui', ariaLabel: 'Share sheet' });
      dialog.append(
        createElement('h2', { textContent: 'Share' }),
        createElement('pre', { textContent: message }),
        createElement('button', { textContent: 'Close', onclick: () => dialog.close() }),
      );
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve();
      });
      document.body.append(dialog);
      dialog.showModal();
    }),
};
