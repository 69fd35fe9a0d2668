import type { TFunction } from 'i18next';
import type { Stage } from '../../types/api';
import { formatByteSize } from '../../utils/formatNumber';
import {
  getTextDirectionStyle,
  isolateDirection,
} from '../../utils/textDirection';

/** What a row fits on one line at the largest text size. */
const MAX_UNBROKEN_LENGTH = 13;
const NAME_HEAD_LENGTH = 26;
const NAME_TAIL_LENGTH = 13;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Shortens a long name in the middle, and keeps the extension last in a right-to-left name. */
export function formatFileName(fileName: string): string {
  const characters = Array.from(fileName);
  const excessCount = characters.length - NAME_HEAD_LENGTH - NAME_TAIL_LENGTH;
  if (excessCount > 1) {
    characters.splice(NAME_HEAD_LENGTH, excessCount, '…');
  }
  const isRtl = getTextDirectionStyle(fileName).writingDirection === 'rtl';
  return (isRtl ? LEFT_TO_RIGHT_MARK : '') + characters.join('');
}

/** Joins `parts` so that a line breaks between them, and inside only a long one. */
export function joinDetails(...parts: string[]): string {
  return parts
    .map(part =>
      part.length > MAX_UNBROKEN_LENGTH ? part : part.replace(/ /g, '\u00a0'),
    )
    .map(isolateDirection)
    .join('\u00a0· ');
}

/** "PDF" or "JPEG" */
export function formatFileType(mimeType: string): string {
  return mimeType.replace(/^.*\//, '').toUpperCase();
}

/** "448 of 702 KB", or "448 KB of 4.8 MB" if the units differ. */
export function formatTransferredSize(
  transferredBytes: number,
  totalBytes: number,
  t: TFunction,
): string {
  const totalSize = formatByteSize(totalBytes);
  const totalUnit = totalSize.slice(totalSize.indexOf(' '));
  return t('documents.transferred', {
    transferredSize: formatByteSize(transferredBytes).replace(totalUnit, ''),
    totalSize,
  });
}

/** Adapts a category to the middle of a sentence. An acronym keeps its capitals. */
export function lowercaseInitial(text: string): string {
  return text.replace(/^[A-Z](?=[a-z])/, initial => initial.toLowerCase());
}

/** Explains why a case at `stage` takes no uploads. Without a stage, the case itself is unavailable. */
export function formatUploadBlocker(
  stage: Stage | undefined,
  t: TFunction,
): string {
  if (!stage) {
    return t('documents.upload.blocked.unavailable');
  }
  return stage === 'Closed'
    ? t('documents.upload.blocked.closed')
    : t('documents.upload.blocked.stage', {
        stage: t(`common.stages.${stage}`),
      });
}
