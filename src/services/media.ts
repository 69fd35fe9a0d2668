import type { ComponentType, Ref } from 'react';
import type { PermissionStatus } from './permissions';

/** A temporary copy that the app owns. If copying failed, reading `uri` can fail too. */
export interface PickedFile {
  uri: string;
  fileName: string | null;
  mimeType: string | null;
  sizeBytes: number | null;
}

/** Both methods allow several files, and resolve with none if the user cancels. */
export interface FilePicker {
  pickPhotos(): Promise<PickedFile[]>;
  pickDocuments(): Promise<PickedFile[]>;
}

export interface ResizeOptions {
  maxLongEdgePx: number;
  /** From 0 to 1. */
  jpegQuality: number;
}

export interface ResizedImage {
  /** A new temporary file. */
  uri: string;
  width: number;
  height: number;
  sizeBytes: number;
}

export interface ImageResizer {
  /** Writes an upright JPEG on white, without metadata and never enlarged. Rejects if `sourceUri` cannot be decoded. */
  resizeImage(sourceUri: string, options: ResizeOptions): Promise<ResizedImage>;
}

export type FlashMode = 'off' | 'auto' | 'on';

export interface ViewfinderHandle {
  /** Resolves with the URI of a temporary image file. */
  capturePhoto(flashMode: FlashMode): Promise<string>;
}

/** The viewfinder fills its parent. */
export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isActive: boolean;
  onError(error: Error): void;
}

export interface CameraService {
  Viewfinder: ComponentType<ViewfinderProps>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
