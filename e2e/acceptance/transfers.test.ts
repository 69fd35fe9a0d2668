import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  createJpeg,
  createPdf,
  crm,
  MEGABYTE,
  waitForTimeline,
  waitUntil,
} from '../support';
import { createSyncedPhone } from '../support/jest/syncedPhone';
import { uploadFixture } from '../support/jest/uploadFixture';
import { getSession, listOutboxItems } from '../support/phone/runtimeAccess';
import {
  fetchDocumentContent,
  queueUploads,
  UPLOAD_REQUEST,
} from '../support/uploads';

describe('an upload', () => {
  it('finishes on a slow link for as long as it progresses', async () => {
    const { phone, testCase } = await createSyncedPhone();
    phone.transfers.setChunkDuration(10_000);

    await queueUploads(phone, testCase, [createPdf({ sizeBytes: MEGABYTE })]);
    await getSession(phone).outbox.waitUntilIdle();

    expect(phone.network.getRequests(UPLOAD_REQUEST)).toHaveLength(1);
    expect(listOutboxItems(phone)).toEqual([]);
  });

  it('times out after 20 s without progress', async () => {
    const { phone, testCase } = await createSyncedPhone();
    phone.network.holdRequest(UPLOAD_REQUEST);
    await queueUploads(phone, testCase, [createPdf()]);
    await waitUntil(
      () => getSession(phone).store.getState().sync.uploadProgress,
    );

    phone.clock.advance(20_000);
    await getSession(phone).outbox.waitUntilIdle();

    expect(listOutboxItems(phone)).toMatchObject([
      { state: 'pending', attempts: 1, lastError: 'no_response' },
    ]);
  });

  it('succeeds after temporary files are deleted and the base directory moves', async () => {
    const { phone, testCase } = await createSyncedPhone();
    phone.setAirplaneMode(true);
    await queueUploads(phone, testCase, [createPdf(), await createJpeg()]);
    phone.kill();
    phone.files.clearTemporaryFiles();
    phone.files.moveBaseDirectory();

    phone.setAirplaneMode(false);
    await phone.restart();

    expect((await waitForTimeline(testCase.id, 2)).documents).toHaveLength(2);
  });

  it('leaves no temporary file, whether it is accepted or rejected', async () => {
    const { phone, testCase } = await createSyncedPhone();
    const buffer = Buffer.from('text');

    await queueUploads(phone, testCase, [
      await createJpeg(),
      createPdf(),
      { name: 'Broken.jpg', mimeType: 'image/jpeg', buffer },
      { name: 'Notes.txt', mimeType: 'text/plain', buffer },
    ]);

    expect(phone.files.listTemporaryPaths()).toEqual([]);
  });

  it.each(['رخصة فندق 1.pdf', 'Plan (v2) FINAL.PDF'])(
    'of %s keeps its name and bytes',
    async name => {
      const fixture = createPdf({ name });

      const { fileName, content } = await uploadFixture(fixture);

      expect(fileName).toBe(name);
      expect(content.equals(fixture.buffer)).toBe(true);
    },
  );

  it('of exactly 25 MB is accepted', async () => {
    const { sizeBytes } = await uploadFixture(
      createPdf({ sizeBytes: 25 * MEGABYTE }),
    );

    expect(sizeBytes).toBe(25 * MEGABYTE);
  });

  it.each([null, 'application/octet-stream', 'application/x-pdf'])(
    'takes its type from the extension if the picker reports %s',
    async reportedType => {
      const { mimeType } = await uploadFixture({
        ...createPdf(),
        mimeType: reportedType,
      });

      expect(mimeType).toBe('application/pdf');
    },
  );
});

it('shares one refresh between a query, an upload and a download that all get 401', async () => {
  const { phone, testCase, user } = await createSyncedPhone({
    documentCategories: ['Trade licence'],
  });
  await crm.expireAccessTokens(user.id);
  const hold = phone.network.holdRequest('POST /auth/refresh');

  const results = Promise.all([
    getSession(phone).api.getCase(testCase.id),
    getSession(phone).downloader.saveDocument(testCase.documents[0]),
  ]);
  await queueUploads(phone, testCase, [createPdf()]);
  await waitUntil(
    () =>
      phone.network
        .getRequests(/\/(cases|documents)\//)
        .filter(({ statusCode }) => statusCode === 401).length === 3,
  );
  hold.release();

  expect(await results).toMatchObject([{ id: testCase.id }, 'saved']);
  await waitForTimeline(testCase.id);
  expect(phone.network.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('delivers 120 queued photos intact through disconnects and token expiry', async () => {
  const { phone, testCase, user } = await createSyncedPhone();
  phone.setAirplaneMode(true);
  await queueUploads(
    phone,
    testCase,
    await Promise.all(
      Array.from({ length: 120 }, () => createJpeg({ width: 64, height: 48 })),
    ),
  );
  const expectedContents = new Map(
    listOutboxItems(phone).map(({ id, localFilePath }) => [
      id,
      readFileSync(fileURLToPath(phone.files.getUri(localFilePath))),
    ]),
  );

  for (const remainingCount of [100, 80, 60, 40, 20]) {
    phone.setAirplaneMode(false);
    await waitUntil(() => listOutboxItems(phone).length <= remainingCount);
    phone.setAirplaneMode(true);
    await crm.expireAccessTokens(user.id);
  }
  phone.setAirplaneMode(false);

  const { documents } = await waitForTimeline(testCase.id, 120);
  expect(documents).toHaveLength(120);
  for (const { id } of documents) {
    expect(
      (await fetchDocumentContent(phone, id)).equals(expectedContents.get(id)),
    ).toBe(true);
  }
}, 180_000);
