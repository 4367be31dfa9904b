import { DAY_MS, HOUR_MS, type Contact } from '@dinkbook/core';

import type { ServerDependencies } from '../dependencies';
import { RetryableError } from '../http/errors';
import { createRateLimiter, type RateLimit, type RateLimiter } from '../http/rateLimiter';
import { describeError } from '../logger';
import { generateCode, getContactValue, saveCode } from './codes';

const HOURLY_MESSAGE = 'Too many codes were requested. Try again in an hour.';
const DAILY_MESSAGE = 'Too many codes were requested. Try again tomorrow.';

const CLIENT_LIMIT: RateLimit = {
  name: 'codes-client',
  maxCount: 60,
  windowMs: HOUR_MS,
  message: HOURLY_MESSAGE,
};

const CONTACT_LIMITS: RateLimit[] = [
  { name: 'codes-hourly', maxCount: 5, windowMs: HOUR_MS, message: HOURLY_MESSAGE },
  { name: 'codes-daily', maxCount: 15, windowMs: DAY_MS, message: DAILY_MESSAGE },
];

async function deliverCode(
  { mail, sms, logger, settings }: ServerDependencies,
  contact: Contact,
  code: string,
): Promise<void> {
  const ttlMinutes = Math.ceil(settings.codeTtlSeconds / 60);
  const text = `Your Dinkbook code is ${code}. It expires in ${ttlMinutes} min.`;
  try {
    if ('email' in contact) {
      return await mail.sendMail({
        to: contact.email,
        subject: 'Your Dinkbook code',
        text: `${text}\n\nIf you did not ask for it, you can ignore this message.\n`,
      });
    }
    if (sms) return await sms.sendSms({ to: contact.phone, text });
  } catch (error) {
    logger.error({ error: describeError(error) }, 'code delivery failed');
  }
  throw new RetryableError(503, {
    error: 'code_not_sent',
    message: 'We couldn’t send the code. Check what you typed, or try again in a moment.',
  });
}

export function createCodeSender(dependencies: ServerDependencies) {
  const { database } = dependencies;
  const clientLimiter = createRateLimiter(database, CLIENT_LIMIT);
  const contactLimiters = CONTACT_LIMITS.map((limit) => createRateLimiter(database, limit));

  return async function sendCode(contact: Contact, clientAddress: string): Promise<void> {
    await clientLimiter.consumeQuota(clientAddress);
    const contactValue = getContactValue(contact);
    const consumedLimiters: RateLimiter[] = [];
    const code = generateCode();
    try {
      for (const limiter of contactLimiters) {
        await limiter.consumeQuota(contactValue);
        consumedLimiters.push(limiter);
      }
      await deliverCode(dependencies, contact, code);
    } catch (error) {
      // A mail outage must not use up the contact's quota, nor replace its previous code.
      for (const limiter of consumedLimiters) await limiter.refundQuota(contactValue);
      throw error;
    }
    await saveCode(dependencies, contact, code);
  };
}
