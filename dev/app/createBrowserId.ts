const UUID_V4_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

/** `crypto.randomUUID` is missing on a plain-HTTP origin, which is how a phone opens the preview. */
export function createBrowserId(): string {
  return UUID_V4_TEMPLATE.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));
}
