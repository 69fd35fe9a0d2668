import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { selectOutboxItems } from '../../src/store/selectors';
import {
  createCase,
  createJpeg,
  createPdf,
  createPhone,
  createUser,
  crm,
  MEGABYTE,
  waitForTimeline,
  waitUntil,
} from '../support';
import {
  fetchDocumentContent,
  queueUploads,
  UPLOAD_REQUEST,
} from '../support/uploads';

/** The transform from an upright image to the stored pixels, by EXIF orientation. sharp mirrors before it rotates. */
const ORIENTATIONS = [
  { orientation: 1, isMirrored: false, angle: 0 },
  { orientation: 2, isMirrored: true, angle: 0 },
  { orientation: 3, isMirrored: false, angle: 180 },
  { orientation: 4, isMirrored: true, angle: 180 },
  { orientation: 5, isMirrored: true, angle: 270 },
  { orientation: 6, isMirrored: false, angle: 270 },
  { orientation: 7, isMirrored: true, angle: 90 },
  { orientation: 8, isMirrored: false, angle: 90 },
];

async function createSignedInPhone(fields) {
  const user = await createUser('officer');
  const testCase = await createCase(user, fields);
  const phone = await createPhone();
  await phone.signIn(user);
  const session = phone.runtime.session.getUserSession();
  await waitUntil(() => session.queryClient.isFetching() === 0);
  return { phone, session, testCase, user };
}

function listOutboxItems(session) {
  return selectOutboxItems(session.store.getState());
}

/** Returns the document that the server stores for `fixture`, with its content. */
async function uploadFixture(fixture) {
  const { phone, testCase } = await createSignedInPhone();
  await queueUploads(phone, testCase, [fixture]);
  const [document] = (await waitForTimeline(testCase.id)).documents;
  return {
    ...document,
    content: await fetchDocumentContent(phone, document.id),
  };
}

function createImage(width, height, background) {
  return sharp({ create: { width, height, background, channels: 4 } });
}

async function encodeJpeg(image) {
  return {
    name: 'Photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await image.jpeg().toBuffer(),
  };
}

async function readFirstPixel(content) {
  const [luminance] = await sharp(content).greyscale().raw().toBuffer();
  return luminance;
}

describe('an upload', () => {
  it('finishes on a slow link for as long as it progresses', async () => {
    const { phone, session, testCase } = await createSignedInPhone();
    phone.transfers.setChunkDuration(10_000);

    await queueUploads(phone, testCase, [createPdf({ sizeBytes: MEGABYTE })]);
    await session.outbox.waitUntilIdle();

    expect(phone.network.getRequests(UPLOAD_REQUEST)).toHaveLength(1);
    expect(listOutboxItems(session)).toEqual([]);
  });

  it('times out after 20 s without progress', async () => {
    const { phone, session, testCase } = await createSignedInPhone();
    phone.network.holdRequest(UPLOAD_REQUEST);
    await queueUploads(phone, testCase, [createPdf()]);
    await waitUntil(() => session.store.getState().sync.uploadProgress);

    phone.clock.advance(20_000);
    await session.outbox.waitUntilIdle();

    expect(listOutboxItems(session)).toMatchObject([
      { state: 'pending', attempts: 1, lastError: 'no_response' },
    ]);
  });

  it('succeeds after temporary files are deleted and the base directory moves', async () => {
    const { phone, testCase } = await createSignedInPhone();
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
    const { phone, testCase } = await createSignedInPhone();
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

  it('takes its type from the extension if the picker reports none', async () => {
    const { mimeType } = await uploadFixture({
      ...createPdf(),
      mimeType: null,
    });

    expect(mimeType).toBe('application/pdf');
  });
});

describe('a photo', () => {
  it.each(ORIENTATIONS)(
    'with EXIF orientation $orientation arrives upright',
    async ({ orientation, isMirrored, angle }) => {
      const uprightImage = await createImage(16, 16, 'black')
        .extend({ right: 48, bottom: 16, background: 'white' })
        .png()
        .toBuffer();
      const fixture = await encodeJpeg(
        sharp(uprightImage)
          .flop(isMirrored)
          .rotate(angle)
          .withMetadata({ orientation }),
      );

      const { content } = await uploadFixture(fixture);

      expect(await sharp(content).metadata()).toMatchObject({
        width: 64,
        height: 32,
      });
      expect(await readFirstPixel(content)).toBeLessThan(32);
    },
  );

  it('loses its location metadata', async () => {
    const fixture = await encodeJpeg(
      createImage(64, 32, 'grey').withExif({
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 12/1 0/1' },
      }),
    );

    const { content } = await uploadFixture(fixture);

    expect(await sharp(fixture.buffer).metadata()).toHaveProperty('exif');
    expect(await sharp(content).metadata()).not.toHaveProperty('exif');
  });

  it('is not enlarged', async () => {
    const { content } = await uploadFixture(
      await createJpeg({ width: 640, height: 480 }),
    );

    expect(await sharp(content).metadata()).toMatchObject({
      width: 640,
      height: 480,
    });
  });

  it('with transparency arrives as a JPEG on white', async () => {
    const buffer = await createImage(64, 32, 'transparent').png().toBuffer();

    const { content, ...document } = await uploadFixture({
      name: 'Sign.png',
      mimeType: 'image/png',
      buffer,
    });

    expect(document).toMatchObject({
      fileName: 'Sign.jpg',
      mimeType: 'image/jpeg',
    });
    expect(await readFirstPixel(content)).toBeGreaterThan(250);
  });
});

it('shares one refresh between a query, an upload and a download that all get 401', async () => {
  const { phone, session, testCase, user } = await createSignedInPhone({
    documentCategories: ['Trade licence'],
  });
  await crm.expireAccessTokens(user.id);
  const hold = phone.network.holdRequest('POST /auth/refresh');

  const results = Promise.all([
    session.api.getCase(testCase.id),
    session.downloader.saveDocument(testCase.documents[0]),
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
  const { phone, session, testCase, user } = await createSignedInPhone();
  phone.setAirplaneMode(true);
  await queueUploads(
    phone,
    testCase,
    await Promise.all(
      Array.from({ length: 120 }, () => createJpeg({ width: 64, height: 48 })),
    ),
  );
  const expectedContents = new Map(
    listOutboxItems(session).map(({ id, localFilePath }) => [
      id,
      readFileSync(fileURLToPath(phone.files.getUri(localFilePath))),
    ]),
  );

  for (const remainingCount of [100, 80, 60, 40, 20]) {
    phone.setAirplaneMode(false);
    await waitUntil(() => listOutboxItems(session).length <= remainingCount);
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
