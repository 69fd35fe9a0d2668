import type { Asset } from 'react-native-image-picker';
import type { PickedFile } from '../../media';

export function convertPhotoAsset(asset: Asset): PickedFile {
  const { uri, fileName = null, type = null, fileSize = null } = asset;
  if (!uri) {
    throw new Error('The photo picker returned an asset without a uri');
  }
  // On iOS the picker reports the random name of its own copy, and a nonstandard JPEG type.
  return {
    uri,
    fileName: uri.endsWith(`/${fileName}`) ? null : fileName,
    mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
    sizeBytes: fileSize,
  };
}
