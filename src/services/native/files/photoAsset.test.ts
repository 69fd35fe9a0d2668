import { convertPhotoAsset } from './photoAsset';

it("keeps a photo's original name", () => {
  const asset = { uri: 'file:///cache/temp_1.jpg', fileName: 'Lobby.jpg' };

  expect(convertPhotoAsset(asset).fileName).toBe('Lobby.jpg');
});

it("omits the name of the picker's temporary copy", () => {
  const asset = { uri: 'file:///tmp/4F1C.jpg', fileName: '4F1C.jpg' };

  expect(convertPhotoAsset(asset).fileName).toBeNull();
});

it('omits a name that is only a media id', () => {
  const asset = { uri: 'file:///cache/temp_1.jpg', fileName: '1000004821.jpg' };

  expect(convertPhotoAsset(asset).fileName).toBeNull();
});

it('converts image/jpg to image/jpeg', () => {
  const asset = { uri: 'file:///tmp/4F1C.jpg', type: 'image/jpg' };

  expect(convertPhotoAsset(asset).mimeType).toBe('image/jpeg');
});
