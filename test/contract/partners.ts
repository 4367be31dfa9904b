import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createDelete, createEmail, createPut, signUp } from '../support/apiClient';
import { buildPartner } from '../support/apiClientPayloads';
import {
  addPartner,
  createSharedSession,
  logSession,
  pullAfter,
  putRecord,
  saveRecord,
} from './scenarios';

export function definePartnerTests(backend) {
  it('stores a partner with normalised contacts', async () => {
    const alex = await signUp(backend);
    const id = randomUUID();
    await saveRecord(alex, 'partners', { id, name: ' Sam ', phone: '+44 20 7946 0001' });
    expect((await alex.pullHistory()).partners).toEqual([
      {
        id,
        name: 'Sam',
        email: null,
        phone: '+442079460001',
        linkedUserId: null,
        linkSource: null,
      },
    ]);
  });

  it('refuses a name that differs from another only in case, spacing or Unicode form', async () => {
    const alex = await signUp(backend);
    await addPartner(alex, { name: 'Ren\u00e9' });
    const result = await putRecord(alex, 'partners', buildPartner({ name: ' RENE\u0301 ' }));
    expect(result).toMatchObject({ status: 409, error: 'partner_name_taken' });
  });

  it('lets two partners swap names within one call', async () => {
    const { alex, partner, guest } = await createSharedSession(backend);
    await alex.saveWrites(
      createPut('partners', { ...partner, name: 'Other' }),
      createPut('partners', { ...guest, name: 'Dee' }),
      createPut('partners', { ...partner, name: 'Sam' }),
    );
    expect((await alex.pullHistory()).sessions[0].players).toMatchObject([
      {},
      { name: 'Sam' },
      { name: 'Dee' },
    ]);
  });

  it('refuses the owner’s own e-mail', async () => {
    const alex = await signUp(backend);
    const result = await putRecord(
      alex,
      'partners',
      buildPartner({ email: alex.email.toUpperCase() }),
    );
    expect(result).toMatchObject({ status: 422, error: 'own_contact', field: 'email' });
  });

  it('shows a deleted partner to its owner as "Former partner"', async () => {
    const { alex, partner } = await createSharedSession(backend);
    const page = await pullAfter(alex, () => alex.saveWrites(createDelete('partners', partner.id)));
    expect(page.removed).toEqual([{ table: 'partners', id: partner.id }]);
    expect(page.sessions[0].players[1]).toMatchObject({
      name: 'Former partner',
      partnerDeleted: true,
    });
  });

  it('leaves a deleted partner who was linked their sessions and name', async () => {
    const { alex, dana, partner } = await createSharedSession(backend);
    await alex.saveWrites(createDelete('partners', partner.id));
    expect((await dana.pullHistory()).sessions[0].players[1]).toMatchObject({
      name: 'Dana',
      userId: dana.id,
    });
  });

  it('takes the sessions from the wrong person when the contact is cleared before the delete', async () => {
    const { alex, dana, partner } = await createSharedSession(backend);
    await alex.saveWrites(
      createPut('partners', { ...partner, email: null }),
      createDelete('partners', partner.id),
    );
    expect((await dana.pullHistory()).sessions).toEqual([]);
  });

  it('never links the contact of a deleted partner', async () => {
    const alex = await signUp(backend);
    const partner = await addPartner(alex, { email: createEmail() });
    await logSession(alex, [partner]);
    await alex.saveWrites(createDelete('partners', partner.id));
    expect(
      (await (await signUp(backend, { email: partner.email })).pullHistory()).sessions,
    ).toEqual([]);
  });

  it('frees the name of a deleted partner', async () => {
    const { alex, guest } = await createSharedSession(backend);
    const writes = [
      createDelete('partners', guest.id),
      createPut('partners', buildPartner({ name: guest.name })),
    ];
    expect(await alex.pushWrites(writes)).toMatchObject([{ ok: true }, { ok: true }]);
  });

  it('refuses an edit of a deleted partner', async () => {
    const { alex, guest } = await createSharedSession(backend);
    await alex.saveWrites(createDelete('partners', guest.id));
    expect(await putRecord(alex, 'partners', guest)).toMatchObject({ status: 410 });
  });

  it.each([
    ['deleted meanwhile', addPartner],
    ['deleted before it was ever stored', () => buildPartner()],
  ])('accepts a session with a partner %s', async (_name, createPartner) => {
    const alex = await signUp(backend);
    const partner = await createPartner(alex);
    await alex.saveWrites(createDelete('partners', partner.id));
    await logSession(alex, [partner]);
    expect((await alex.pullHistory()).sessions[0].players[1].name).toBe('Former partner');
  });
}
