import { HttpError } from '../http/errors.ts';
import type { CaseDetail } from './models.ts';

/** Gives a missing case and an unreadable one the same error, so that ids cannot be probed. */
export function requireCase(caseDetail: CaseDetail | null): CaseDetail {
  if (!caseDetail) {
    throw new HttpError('not_found', 'params/id matches no readable case');
  }
  return caseDetail;
}
