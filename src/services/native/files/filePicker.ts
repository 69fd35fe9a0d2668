import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';
import type { FilePicker, PickedFile } from '../../media';
import { convertPhotoAsset } from './photoAsset';

/** On Android a picked document is a content URI that another app owns. */
async function copyDocument(
  document: DocumentPickerResponse,
): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: createUuid() }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Failed to copy a picked document: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    fileName: document.name,
    mimeType: document.type,
    sizeBytes: document.size,
  };
}

export const filePicker: FilePicker = {
  async pickPhotos() {
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 0,
      // The picker's own HEIC conversion decodes at full size. ImageResizer subsamples.
      assetRepresentationMode: 'current',
    });
    if (errorCode) {
      throw new Error(`The photo picker failed with errorCode ${errorCode}`);
    }
    return assets.map(convertPhotoAsset);
  },

  async pickDocuments() {
    try {
      const documents = await pick({
        type: [types.pdf, types.images],
        allowMultiSelection: true,
      });
      return await Promise.all(documents.map(copyDocument));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },
};
