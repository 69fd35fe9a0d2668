import sharp from 'sharp';
import { createJpeg } from '../support';
import { uploadFixture } from '../support/jest/uploadFixture';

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
