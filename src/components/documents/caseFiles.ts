import type { NamedFile } from '../../services/files';
import type { StageRule } from '../../types/api';
import type { UploadDraft } from '../../types/drafts';
import type { CaseDetailView, OutboxItem } from '../../types/outbox';

export type UploadItem = Extract<OutboxItem, { kind: 'upload' }>;

/** The stored file of a draft, an outbox item or a document. */
export interface LocalFile extends NamedFile {
  id: string;
}

export function getDraftFile({
  id,
  fileName,
  mimeType,
  localFilePath,
}: UploadDraft): LocalFile {
  return { id, fileName, mimeType, path: localFilePath };
}

export function getItemFile({
  id,
  payload,
  localFilePath,
}: UploadItem): LocalFile {
  const { fileName, mimeType } = payload;
  return { id, fileName, mimeType, path: localFilePath };
}

export function listUploadItems({
  unsentItems = [],
}: CaseDetailView): UploadItem[] {
  return unsentItems.filter(item => item.kind === 'upload');
}

/** Never a required category, which a site photo must not satisfy by accident. */
export function findPhotoCategory(rule: StageRule | undefined): string | null {
  return rule?.optionalCategories.find(name => /photo/i.test(name)) ?? null;
}
