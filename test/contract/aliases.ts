import { expect, it } from 'vitest';

import { createDelete } from '../support/apiClient';
import {
  addPartner,
  buildAlias,
  createSharedSession,
  pullAfter,
  putRecord,
  saveRecord,
} from './scenarios';

export function defineAliasTests(backend) {
  async function createAlias() {
    const scenario = await createSharedSession(backend);
    const target = await addPartner(scenario.dana);
    const alias = await saveRecord(
      scenario.dana,
      'person_aliases',
      buildAlias(scenario.guest, target),
    );
    return { ...scenario, target, alias };
  }

  it('sends an alias to its owner alone', async () => {
    const { alex, dana, alias } = await createAlias();
    expect((await dana.pullHistory()).personAliases).toEqual([alias]);
    expect((await alex.pullHistory()).personAliases).toEqual([]);
  });

  it('removes a deleted alias for good', async () => {
    const { dana, alias } = await createAlias();
    const page = await pullAfter(dana, () =>
      dana.saveWrites(createDelete('person_aliases', alias.id)),
    );
    expect(page.removed).toEqual([{ table: 'person_aliases', id: alias.id }]);
    expect(await putRecord(dana, 'person_aliases', alias)).toMatchObject({ status: 410 });
  });

  it('removes an alias when its target is deleted', async () => {
    const { dana, target, alias } = await createAlias();
    const page = await pullAfter(dana, () => dana.saveWrites(createDelete('partners', target.id)));
    expect(page.removed).toContainEqual({ table: 'person_aliases', id: alias.id });
  });

  it('replaces a person’s alias with a later one', async () => {
    const { dana, guest, alias } = await createAlias();
    const laterAlias = buildAlias(guest, await addPartner(dana));
    const page = await pullAfter(dana, () => saveRecord(dana, 'person_aliases', laterAlias));
    expect(page).toMatchObject({ personAliases: [laterAlias], removed: [{ id: alias.id }] });
  });

  it('refuses a chain', async () => {
    const { dana, target } = await createAlias();
    const result = await putRecord(
      dana,
      'person_aliases',
      buildAlias(target, await addPartner(dana)),
    );
    expect(result).toMatchObject({ status: 422, error: 'alias_chain' });
  });

  it('refuses two people who were in one session', async () => {
    const { alex, dana, guest } = await createSharedSession(backend);
    const target = await addPartner(dana, { email: alex.email });
    const result = await putRecord(dana, 'person_aliases', buildAlias(guest, target));
    expect(result).toMatchObject({ status: 422, error: 'alias_same_session' });
  });
}
