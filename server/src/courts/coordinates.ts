import { distance } from 'geokdbush';
import { number } from 'yup';

export interface Coordinates {
  lat: number;
  lng: number;
}

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return distance(from.lng, from.lat, to.lng, to.lat);
}

/** Accepts a decimal comma and a typographic minus sign. Blank text is undefined. */
function parseDecimal(text: string): number | undefined {
  const decimalText = text.trim().replace(',', '.').replace('−', '-');
  if (!decimalText) return undefined;
  return /^[\d.e+-]+$/i.test(decimalText) ? Number(decimalText) : NaN;
}

/** A number or its text. `max` must be under 1,000, so that a comma cannot separate thousands. */
export function createDecimalSchema(min: number, max: number) {
  const message = `\${path} must be a number from ${min} to ${max}`;
  return number()
    .transform((_cast, input: unknown) => (typeof input === 'string' ? parseDecimal(input) : input))
    .typeError(message)
    .min(min, message)
    .max(max, message);
}

export const latitudeSchema = createDecimalSchema(-90, 90);
export const longitudeSchema = createDecimalSchema(-180, 180);
