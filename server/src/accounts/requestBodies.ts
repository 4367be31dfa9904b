import {
  createInvalidInputError,
  createObjectSchema,
  createPhoneSchema,
  createStringSchema,
  emailSchema,
  nameSchema,
  parseInput,
  signInCodeSchema,
  type AppleCredential,
  type Contact,
} from '@dinkbook/core';

const contactSchema = createObjectSchema({
  email: emailSchema.nullable(),
  phone: createPhoneSchema().nullable(),
}).label('The body');

const codeSchema = createObjectSchema({ code: signInCodeSchema }).label('The body');

const opaqueStringSchema = createStringSchema((text) => text);

const appleCredentialSchema = createObjectSchema({
  identityToken: opaqueStringSchema.required(),
  nonce: opaqueStringSchema.required(),
  authorizationCode: opaqueStringSchema.nullable().default(null),
  // The user did not type this name, so an unusable one is dropped and the app asks for another.
  displayName: createStringSchema((text) =>
    nameSchema.isValidSync(text) ? nameSchema.cast(text) : null,
  )
    .nullable()
    .default(null),
}).label('The body');

export function parseContact(body: unknown): Contact {
  const { email, phone } = parseInput(contactSchema, body);
  if (email && !phone) return { email };
  if (phone && !email) return { phone };
  throw createInvalidInputError('Enter either an e-mail or a phone number.');
}

export function parseEmail(body: unknown): string {
  const { email } = parseInput(contactSchema, body);
  if (!email) throw createInvalidInputError('Enter your e-mail.', 'email');
  return email;
}

export function parseCode(body: unknown): string {
  return parseInput(codeSchema, body).code;
}

export function parseAppleCredential(body: unknown): AppleCredential {
  return parseInput(appleCredentialSchema, body);
}
