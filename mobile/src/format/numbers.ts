/** Returns the number in `text`, null when it is blank, or NaN when it is not a decimal number. */
export function parseTypedNumber(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().replace('−', '-').replace(',', '.');
  if (normalizedText === '') return null;
  return /^-?\d+(\.\d+)?$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
