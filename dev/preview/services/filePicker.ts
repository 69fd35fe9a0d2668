import type { FilePicker, PickedFile } from '../../../src/services/media';

const PHOTO_TYPES = 'image/jpeg,image/png,image/heic';

function toPickedFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    fileName: file.name,
    mimeType: file.type || null,
    sizeBytes: file.size,
  };
}

function pickFiles(acceptedTypes: string): Promise<PickedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = acceptedTypes;
  input.multiple = true;
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? [], toPickedFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const inputFilePicker: FilePicker = {
  pickPhotos: () => pickFiles(PHOTO_TYPES),
  pickDocuments: () => pickFiles(`application/pdf,${PHOTO_TYPES}`),
};
