import { MAX_PARTNERS } from '../limits';
import type { User } from '../wire/records';
import type { PartnerPayload } from '../wire/sync';
import { RefusalError } from './RefusalError';

export const PARTNER_NAME_TAKEN = 'partner_name_taken';

interface PartnerWriteContext {
  owner: Pick<User, 'email' | 'phone'>;
  /** Whether another live partner of the owner has the same `getNameKey`. */
  isNameTaken: boolean;
  /** The count of the owner's live partners, excluding the one being written. */
  otherPartnerCount: number;
}

/** Applies the partner rules that depend on the owner's other records. Throws a RefusalError. */
export function assertPartnerAllowed(partner: PartnerPayload, context: PartnerWriteContext): void {
  if (context.isNameTaken) {
    throw new RefusalError({
      status: 409,
      error: PARTNER_NAME_TAKEN,
      message: `You already have a partner named ${partner.name}.`,
      field: 'name',
    });
  }
  for (const field of ['email', 'phone'] as const) {
    if (partner[field] !== null && partner[field] === context.owner[field]) {
      throw new RefusalError({
        status: 422,
        error: 'own_contact',
        message: `That’s your own ${field === 'email' ? 'e-mail' : 'phone number'}.`,
        field,
      });
    }
  }
  if (context.otherPartnerCount >= MAX_PARTNERS) {
    throw new RefusalError({
      status: 422,
      error: 'partner_limit',
      message: `You can keep up to ${MAX_PARTNERS} partners. Delete one first.`,
    });
  }
}
