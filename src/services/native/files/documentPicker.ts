import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { v4 as createUuid } from 'uuid';
import type { PickedFile } from '../../media';

/** On Android a picked document is a content URI that another app owns. */
async function copyDocument(
  document: DocumentPickerResponse,
): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: createUuid() }],
    destination: 'cachesDirectory',
  });
  return {
    // Copying fails for an empty file, and for a cloud file while offline.
    // Such a file is returned too, so that its import fails and no other does.
    uri: copy.status === 'success' ? copy.localUri : document.uri,
    fileName: document.name,
    mimeType: document.type,
    sizeBytes: document.size,
  };
}

export async function pickDocuments(): Promise<PickedFile[]> {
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
}
