import type { InboxMessage } from './inbox';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderMessage({ to, subject, text, code, receivedAt }: InboxMessage): string {
  return `<article>
    <small>To ${escapeHtml(to)} at ${receivedAt.toLocaleTimeString()}: ${escapeHtml(subject)}</small>
    <h2>${code ?? ''}</h2>
    <pre>${escapeHtml(text)}</pre>
  </article>`;
}

export function renderInboxPage(messages: readonly InboxMessage[]): string {
  return `<!doctype html>
  <html lang="en">
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta http-equiv="refresh" content="5" />
    <title>Dinkbook dev inbox</title>
    <style>
      body { max-width: 560px; margin: auto; padding: 16px; font: 16px/1.5 system-ui, sans-serif; }
      article { margin: 12px 0; padding: 16px; border: 1px solid #8886; border-radius: 16px; }
      h2 { margin: 0; font-size: 32px; letter-spacing: 4px; user-select: all; }
      pre { margin: 0; font: inherit; white-space: pre-wrap; }
    </style>
    <h1>Dev inbox</h1>
    ${messages.map(renderMessage).join('') || '<p>No mail or texts yet. Ask for a code in the app.</p>'}
  </html>`;
}
