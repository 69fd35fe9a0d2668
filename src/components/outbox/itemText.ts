import type { TFunction } from 'i18next';
import { isTransientCode } from '../../sync/outbox/itemRules';
import type { OutboxErrorCode, OutboxItem } from '../../types/outbox';
import { formatList } from '../../utils/formatList';
import { formatFileName } from '../documents/fileText';
import { canRetry, type SendStatus } from './sendStatus';

const REASON_BY_ERROR_CODE = {
  no_response: 'noAnswer',
  upstream_timeout: 'noAnswer',
  internal_error: 'outage',
  upstream_failed: 'outage',
  unavailable: 'busy',
  rate_limited: 'busy',
  offline: 'interrupted',
  cancelled: 'interrupted',
  device_error: 'deviceError',
  unauthorized: 'signedOut',
  update_required: 'updateRequired',
  no_licensing_role: 'roleNotAllowed',
  role_not_allowed: 'roleNotAllowed',
  not_found: 'caseUnavailable',
  stale_row_version: 'caseChanged',
  case_closed: 'caseClosed',
  stage_not_allowed: 'stageNotAllowed',
  status_not_allowed: 'statusNotAllowed',
  required_documents_missing: 'documentsMissing',
  owner_not_allowed: 'ownerNotAllowed',
  uploads_not_allowed: 'uploadsNotAllowed',
  unknown_category: 'unknownCategory',
  payload_too_large: 'fileTooLarge',
  unsupported_media_type: 'fileType',
  empty_file: 'fileEmpty',
  file_missing: 'fileMissing',
  invalid_request: 'invalid',
  idempotency_key_reused: 'invalid',
} as const satisfies Record<OutboxErrorCode, string>;

export function formatItemTitle(item: OutboxItem, t: TFunction): string {
  switch (item.kind) {
    case 'note':
      return t('outbox.titles.note');
    case 'upload':
      return formatFileName(item.payload.fileName);
    case 'stage':
      return t('outbox.titles.stage', {
        stage: t(`common.stages.${item.payload.stage}`),
      });
    case 'status':
      return t('outbox.titles.status', {
        status: t(`common.statuses.${item.payload.status}`),
      });
    case 'assign':
      return t('outbox.titles.assign', { ownerName: item.payload.ownerName });
  }
}

/** Returns the note or the comment of `item`, if it has one. */
export function getTypedText(item: OutboxItem): string | undefined {
  if (item.kind === 'note') {
    return item.payload.text;
  }
  return 'comment' in item.payload ? item.payload.comment : undefined;
}

/** Explains why `item` has not been sent. */
export function describeSendStatus(
  { lastError, missingCategories = [] }: OutboxItem,
  status: SendStatus,
  t: TFunction,
): string {
  if (!lastError || !canRetry(status)) {
    return t(`outbox.explanations.${status}`);
  }
  const reason = t(`outbox.reasons.${REASON_BY_ERROR_CODE[lastError]}`, {
    categories: formatList(missingCategories, t),
  });
  return isTransientCode(lastError)
    ? t('outbox.automaticRetry', { reason })
    : reason;
}
