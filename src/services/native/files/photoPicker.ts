import { CachesDirectoryPath, readdir } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PickedFile } from '../../media';
import { deleteIfExists } from './fileSystem';
import { convertPhotoAsset } from './photoAsset';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

async function listCopyNames(): Promise<string[]> {
  const fileNames = await readdir(CachesDirectoryPath);
  return fileNames.filter(name => name.startsWith(ANDROID_COPY_PREFIX));
}

/**
 * On Android the library copies each photo twice and reports one copy. The
 * other would outlive sign-out, with the photo's location metadata.
 */
async function deleteUnreportedCopies(
  earlierCopyNames: string[],
  photos: PickedFile[],
): Promise<void> {
  const unreportedNames = (await listCopyNames()).filter(
    name =>
      !earlierCopyNames.includes(name) &&
      !photos.some(photo => photo.uri.endsWith(name)),
  );
  await Promise.allSettled(
    unreportedNames.map(name =>
      deleteIfExists(`${CachesDirectoryPath}/${name}`),
    ),
  );
}

export async function pickPhotos(): Promise<PickedFile[]> {
  const earlierCopyNames = await listCopyNames();
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 0,
    // The picker's own HEIC conversion decodes at full size. ImageResizer subsamples.
    assetRepresentationMode: 'current',
  });
  const photos = assets.map(convertPhotoAsset);
  await deleteUnreportedCopies(earlierCopyNames, photos);
  if (errorCode) {
    throw new Error(`The photo picker failed with errorCode ${errorCode}`);
  }
  return photos;
}
