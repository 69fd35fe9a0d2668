import { readFileSync } from 'node:fs';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import {
  createFakePermission,
  type FakePermission,
} from '../../../dev/fakes/permission';
import type {
  FilePicker,
  FlashMode,
  ImageResizer,
  PickedFile,
  ViewfinderHandle,
} from '../../../src/services/media';
import { createJpeg, type Fixture } from '../fixtures';
import type { TestFileStore } from './files';

export interface TestFilePicker extends FilePicker {
  /** Sets what the user selects in the next picker. Without a selection, the user cancels. */
  selectFiles(...fixtures: Fixture[]): void;
}

export interface TestCamera extends ViewfinderHandle {
  permission: FakePermission;
  /** The flash mode of each photo taken. */
  flashModes: FlashMode[];
}

export function createTestFilePicker(files: TestFileStore): TestFilePicker {
  let selection: Fixture[] = [];

  async function pickFiles(): Promise<PickedFile[]> {
    return selection.splice(0).map(({ name, mimeType, buffer }) => ({
      uri: files.writeTemporaryFile(buffer, extname(name)),
      fileName: name,
      mimeType,
      sizeBytes: buffer.length,
    }));
  }

  return {
    pickPhotos: pickFiles,
    pickDocuments: pickFiles,
    selectFiles(...fixtures) {
      selection = fixtures;
    },
  };
}

export function createTestCamera(files: TestFileStore): TestCamera {
  const flashModes: FlashMode[] = [];
  return {
    permission: createFakePermission('granted'),
    flashModes,
    async capturePhoto(flashMode) {
      flashModes.push(flashMode);
      const { buffer } = await createJpeg();
      return files.writeTemporaryFile(buffer, '.jpg');
    },
  };
}

export function createTestImageResizer(files: TestFileStore): ImageResizer {
  return {
    async resizeImage(sourceUri, { maxLongEdgePx, jpegQuality }) {
      const { data, info } = await sharp(readFileSync(fileURLToPath(sourceUri)))
        .autoOrient()
        .resize(maxLongEdgePx, maxLongEdgePx, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .flatten({ background: 'white' })
        .jpeg({ quality: Math.round(jpegQuality * 100) })
        .toBuffer({ resolveWithObject: true });
      return {
        uri: files.writeTemporaryFile(data, '.jpg'),
        width: info.width,
        height: info.height,
        sizeBytes: info.size,
      };
    },
  };
}
