import { listCachedCases } from '../../src/sync/cache/caseCache';
import { refreshCache } from '../../src/sync/cache/refreshCache';
import { createCase, crm, renderApp } from '../support';
import { createSyncedPhone } from '../support/jest/syncedPhone';
import {
  getSession,
  readCachedCase,
  waitUntilSynced,
} from '../support/phone/runtimeAccess';

describe('a corrupt stored case', () => {
  async function launchWithCorruptCase() {
    const { phone, user, caseId } = await createSyncedPhone();
    const otherCase = await createCase(user);
    await refreshCache(getSession(phone));
    const corruptKey = [...phone.storage.entries.keys()].find(key =>
      key.includes(caseId),
    );
    phone.storage.entries.set(corruptKey, '{"trunc');
    phone.setAirplaneMode(true);
    await phone.restart();
    return { phone, otherCase, corruptKey };
  }

  it('leaves the other cases readable', async () => {
    const { phone, otherCase } = await launchWithCorruptCase();

    expect(listCachedCases(getSession(phone).queryClient)).toMatchObject([
      { id: otherCase.id },
    ]);
  });

  it('is deleted', async () => {
    const { phone, corruptKey } = await launchWithCorruptCase();

    expect(phone.storage.entries.has(corruptKey)).toBe(false);
  });
});

describe('a changed case that did not fit in storage', () => {
  async function refreshWithStorageFull() {
    const { phone, user, caseId } = await createSyncedPhone();
    await crm.changeCase(caseId, { actorId: user.id, note: 'Visit moved.' });
    phone.storage.fillCapacity();
    await refreshCache(getSession(phone));
    await waitUntilSynced(phone);
    phone.storage.clearFaults();
    return { phone, caseId };
  }

  it('is downloaded again after a restart', async () => {
    const { phone, caseId } = await refreshWithStorageFull();

    await phone.restart();
    await waitUntilSynced(phone);

    expect(readCachedCase(phone, caseId).timeline).toHaveLength(1);
  });

  it('is saved by the next refresh', async () => {
    const { phone, caseId } = await refreshWithStorageFull();

    await refreshCache(getSession(phone));
    await renderApp(phone).findByText(/1 case saved for offline/);
    phone.setAirplaneMode(true);
    await phone.restart();

    expect(readCachedCase(phone, caseId).timeline).toHaveLength(1);
  });
});
