import { createSequentialName, normalizeFileName } from './fileNames';

describe('normalizeFileName', () => {
  it.each([
    ['Plan (v2) FINAL.PDF', 'application/pdf', 'Plan (v2) FINAL.PDF'],
    ['Lobby.JPEG', 'image/jpeg', 'Lobby.JPEG'],
    ['IMG_5195.HEIC', 'image/jpeg', 'IMG_5195.jpg'],
    ['Room 1.2', 'image/jpeg', 'Room 1.2.jpg'],
  ])('turns %s of type %s into %s', (fileName, mimeType, expected) => {
    expect(normalizeFileName(fileName, mimeType)).toBe(expected);
  });

  it('truncates to 255 code points and keeps the extension', () => {
    expect(normalizeFileName(`${'𐐀'.repeat(300)}.pdf`, 'application/pdf')).toBe(
      `${'𐐀'.repeat(251)}.pdf`,
    );
  });
});

describe('createSequentialName', () => {
  const photo = { category: 'Site photo', mimeType: 'image/jpeg' };

  it('follows the highest number, ignoring case and gaps', () => {
    expect(
      createSequentialName(photo, ['Site photo 2.jpg', 'SITE PHOTO 9.JPG']),
    ).toBe('Site photo 10.jpg');
  });

  it('ignores names of any other form', () => {
    expect(
      createSequentialName(photo, [
        'Floor plan 4.jpg',
        'Site photo 3 rear.jpg',
      ]),
    ).toBe('Site photo 1.jpg');
  });
});
