import type { Asset } from 'react-native-image-picker';
import type { PickedFile } from '../../media';

/** iOS reports the random name of the picker's copy, and Android's system picker a media id. */
function isGeneratedName(fileName: string, uri: string): boolean {
  return uri.endsWith(`/${fileName}`) || /^\d+\.\w+$/.test(fileName);
}

export function convertPhotoAsset(asset: Asset): PickedFile {
  const { uri, fileName, type = null, fileSize = null } = asset;
  if (!uri) {
    throw new Error('The photo picker returned an asset without a uri');
  }
  return {
    uri,
    fileName: fileName && !isGeneratedName(fileName, uri) ? fileName : null,
    // On iOS the picker reports a nonstandard JPEG type.
    mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
    sizeBytes: fileSize,
  };
}
