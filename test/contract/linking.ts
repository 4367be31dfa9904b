import { expect, it } from 'vitest';

import { createApiClient, createEmail, createPut, signUp } from '../support/apiClient';
import { buildPartner, createPhone } from '../support/apiClientPayloads';
import {
  addPartner,
  createSharedSession,
  getIds,
  logSession,
  pullAfter,
  saveRecord,
  verifyContact,
} from './scenarios';

async function getLinkedUserId(owner, partner) {
  return (await owner.pullHistory()).partners.find(({ id }) => id === partner.id).linkedUserId;
}

export function defineLinkingTests(backend) {
  async function signUpWithPhone(phone = createPhone()) {
    const client = await signUp(backend);
    await verifyContact(backend, client, { phone });
    return { ...client, phone };
  }

  it('gives a new account the past sessions of every owner who has its e-mail', async () => {
    const email = createEmail();
    const sessions = [];
    for (const owner of [await signUp(backend), await signUp(backend)]) {
      sessions.push(await logSession(owner, [await addPartner(owner, { email })]));
    }
    const newcomer = await signUp(backend, { email });
    expect(getIds((await newcomer.pullHistory()).sessions)).toEqual(getIds(sessions));
  });

  it('tells the other players when one of a session’s partners signs up', async () => {
    const { alex, dana, guest } = await createSharedSession(backend);
    const { email } = await saveRecord(alex, 'partners', { ...guest, email: createEmail() });
    const page = await pullAfter(dana, () => signUp(backend, { email }));
    expect(page.sessions[0].players[2].userId).toEqual(expect.any(String));
  });

  it('worked case 8: adding a synced user’s e-mail to a partner sends both old sessions', async () => {
    const [alex, dana] = [await signUp(backend), await signUp(backend)];
    const partner = await addPartner(alex);
    const sessions = [await logSession(alex, [partner]), await logSession(alex, [partner])];
    await logSession(dana);
    const page = await pullAfter(dana, () =>
      saveRecord(alex, 'partners', { ...partner, email: dana.email }),
    );
    expect(getIds(page.sessions)).toEqual(getIds(sessions));
  });

  it('worked case 12: " B@Example.com" and "b@example.com" are one linked account', async () => {
    const alex = await signUp(backend);
    const partner = await addPartner(alex, { email: 'b@EXAMPLE.com ' });
    const { requestBody } = createApiClient(backend.url);
    await requestBody('POST', '/auth/code', { email: ' B@Example.com' });
    const code = backend.mail.getLatestCode('b@example.com');
    const { user } = await requestBody('POST', '/auth/verify', { email: 'b@example.com', code });

    expect(await getLinkedUserId(alex, partner)).toBe(user.id);
    expect((await signUp(backend, { email: ' B@Example.com' })).id).toBe(user.id);
  });

  it('links a partner when its phone is verified later', async () => {
    const alex = await signUp(backend);
    const partner = await addPartner(alex, { phone: createPhone() });
    await logSession(alex, [partner]);
    expect((await (await signUpWithPhone(partner.phone)).pullHistory()).sessions).toHaveLength(1);
  });

  it('links a new partner by a phone that is already verified', async () => {
    const [alex, dana] = [await signUp(backend), await signUpWithPhone()];
    expect(await getLinkedUserId(alex, await addPartner(alex, { phone: dana.phone }))).toBe(
      dana.id,
    );
  });

  it('links no partner, earlier or later, by a phone that was only typed', async () => {
    const alex = await signUp(backend);
    const { phone } = await addPartner(alex, { phone: createPhone() });
    await saveRecord(await signUp(backend), 'users', { phone });
    await addPartner(alex, { phone });
    expect((await alex.pullHistory()).partners).toMatchObject([
      { linkedUserId: null },
      { linkedUserId: null },
    ]);
  });

  it('prefers the e-mail when a new partner’s contacts match different accounts', async () => {
    const [alex, dana, { phone }] = [
      await signUp(backend),
      await signUp(backend),
      await signUpWithPhone(),
    ];
    expect(await getLinkedUserId(alex, await addPartner(alex, { email: dana.email, phone }))).toBe(
      dana.id,
    );
  });

  it('prefers the e-mail when its account signs up after the phone has linked', async () => {
    const [alex, { phone }] = [await signUp(backend), await signUpWithPhone()];
    const partner = await addPartner(alex, { email: createEmail(), phone });
    const dana = await signUp(backend, { email: partner.email });
    expect(await getLinkedUserId(alex, partner)).toBe(dana.id);
  });

  it('does not link an owner who verifies their own partner’s contact', async () => {
    const alex = await signUp(backend);
    const partner = await addPartner(alex, { email: createEmail() });
    expect((await verifyContact(backend, alex, { email: partner.email })).status).toBe(200);
    expect(await getLinkedUserId(alex, partner)).toBeNull();
  });

  it('moves the sessions, without the wrong person’s choices, when the e-mail is corrected', async () => {
    const { alex, dana, partner, session } = await createSharedSession(backend);
    const { email, pullHistory } = await signUp(backend);
    await saveRecord(dana, 'session_players', { sessionId: session.id, hidden: true });
    const page = await pullAfter(dana, () => saveRecord(alex, 'partners', { ...partner, email }));
    expect(page.removed).toEqual([{ table: 'sessions', id: session.id }]);
    expect((await pullHistory()).sessions).toMatchObject([{ id: session.id, hidden: false }]);
  });

  it('keeps the link through a new e-mail that comes with playedWithUserId', async () => {
    const [alex, dana] = [await signUp(backend), await signUp(backend)];
    const partner = await addPartner(alex, { email: dana.email });
    await saveRecord(alex, 'partners', {
      ...partner,
      email: createEmail(),
      playedWithUserId: dana.id,
    });
    expect(await getLinkedUserId(alex, partner)).toBe(dana.id);
  });

  it('keeps the link, through an edit too, when its e-mail passes to another account', async () => {
    const { alex, dana, partner } = await createSharedSession(backend);
    await verifyContact(backend, dana, { email: createEmail() });
    await signUp(backend, { email: partner.email });
    await saveRecord(alex, 'partners', { ...partner, name: 'Dana K', phone: createPhone() });
    expect(await getLinkedUserId(alex, partner)).toBe(dana.id);
  });

  it('accepts playedWithUserId for an account that the previous write of the call linked', async () => {
    const [alex, dana] = [await signUp(backend), await signUp(backend)];
    const partner = await addPartner(alex);
    await logSession(alex, [partner]);
    const results = await alex.pushWrites([
      createPut('partners', { ...partner, email: dana.email }),
      createPut('partners', buildPartner({ playedWithUserId: dana.id })),
    ]);
    expect(results).toMatchObject([{ ok: true }, { ok: true }]);
  });

  it('links someone met in a shared session, with no contact', async () => {
    const { alex, dana } = await createSharedSession(backend);
    await addPartner(dana, { playedWithUserId: alex.id });
    expect((await dana.pullHistory()).partners).toMatchObject([
      { linkedUserId: alex.id, linkSource: 'session', email: null },
    ]);
  });
}
