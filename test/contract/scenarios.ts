import { randomUUID } from 'node:crypto';

import { createPut, signUp } from '../support/apiClient';
import { buildCasualSession, buildPartner } from '../support/apiClientPayloads';

export const buildAlias = (source, target) => ({
  id: randomUUID(),
  fromPartnerId: source.id,
  toPartnerId: target.id,
});

export const getIds = (records) => records.map((record) => record.id).sort();

export async function putRecord(client, table, payload) {
  const [result] = await client.pushWrites([createPut(table, payload)]);
  return result;
}

export async function saveRecord(client, table, payload) {
  await client.saveWrites(createPut(table, payload));
  return payload;
}

export const addPartner = (owner, fields = {}) =>
  saveRecord(owner, 'partners', buildPartner(fields));

export function logSession(creator, partners = [], fields = {}) {
  const partnerIds = partners.map((partner) => partner.id);
  return saveRecord(creator, 'sessions', buildCasualSession(creator.id, partnerIds, fields));
}

export async function verifyContact(backend, client, contact) {
  await client.requestBody('POST', '/auth/code', contact);
  const code = contact.email
    ? backend.mail.getLatestCode(contact.email)
    : backend.sms.getLatestCode(contact.phone);
  return client.sendRequest('POST', '/me/contacts', { ...contact, code });
}

/** Alex logs one session with Dana, whom Alex calls "Dee", and with Sam, who has no account. */
export async function createSharedSession(backend) {
  const alex = await signUp(backend, { displayName: 'Alex' });
  const dana = await signUp(backend, { displayName: 'Dana' });
  const partner = await addPartner(alex, { name: 'Dee', email: dana.email });
  const guest = await addPartner(alex, { name: 'Sam' });
  const session = await logSession(alex, [partner, guest]);
  return { alex, dana, partner, guest, session };
}

/** Returns what a client that was up to date before `action` receives after it. */
export async function pullAfter(client, action) {
  const { cursor } = await client.pullHistory();
  await action();
  return client.pullHistory(cursor);
}

/** A copy of one account's records that is kept up to date by following the cursor alone. */
export function createReplica() {
  const records = new Map();
  let cursor;
  return {
    records,
    async pullChanges(client) {
      let page;
      do {
        page = await client.pullPage(cursor);
        cursor = page.cursor;
        for (const record of [...page.partners, ...page.sessions, ...page.personAliases]) {
          records.set(record.id, record);
        }
        for (const { id } of page.removed) records.delete(id);
      } while (page.more);
      return records;
    },
  };
}
