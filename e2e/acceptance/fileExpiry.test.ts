import { deleteExpiredFiles } from '../../src/sync/files/storedFiles';
import { createPdf, createUser, waitUntil } from '../support';
import { createSyncedPhone } from '../support/jest/syncedPhone';
import { createDeferred } from '../support/phone/deferred';
import { getSession, waitUntilSynced } from '../support/phone/runtimeAccess';
import { queueUploads, UPLOAD_REQUEST } from '../support/uploads';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

async function createPhoneWithQueuedFile() {
  const { phone, testCase } = await createSyncedPhone();
  phone.network.failRequest(UPLOAD_REQUEST, 502, Infinity);
  await queueUploads(phone, testCase, [createPdf()]);
  await waitUntilSynced(phone);
  return phone;
}

describe('after eight days', () => {
  it('a downloaded file is deleted', async () => {
    const { phone, testCase } = await createSyncedPhone({
      documentCategories: ['Trade licence'],
    });
    await getSession(phone).downloader.saveDocument(testCase.documents[0]);
    expect(phone.files.listStoredPaths()).toHaveLength(1);

    phone.clock.advance(EIGHT_DAYS_MS);

    await waitUntil(() => phone.files.listStoredPaths().length === 0);
  });

  it('an unsent file is kept', async () => {
    const phone = await createPhoneWithQueuedFile();
    phone.clock.setSkew(EIGHT_DAYS_MS);

    await deleteExpiredFiles(getSession(phone));

    expect(phone.files.listStoredPaths()).toHaveLength(1);
  });

  it('an unsent file is kept if another user signs in during the clean-up', async () => {
    const phone = await createPhoneWithQueuedFile();
    phone.clock.setSkew(EIGHT_DAYS_MS);
    const listing = createDeferred();
    jest
      .spyOn(phone.files, 'listFiles')
      .mockReturnValueOnce(listing.promise.then(() => []));
    const cleanup = deleteExpiredFiles(getSession(phone));

    await phone.signIn(await createUser('officer'));
    listing.resolve();
    await cleanup;

    expect(phone.files.listStoredPaths()).toHaveLength(1);
  });
});
