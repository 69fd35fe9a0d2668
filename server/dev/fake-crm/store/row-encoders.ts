import { randomUUID } from 'node:crypto';
import type { StageRule } from '../../../src/cases/models.ts';
import {
  CASE_TABLE,
  DOCUMENT_TABLE,
  ENTRY_KIND_CHOICES,
  ENTRY_TABLE,
  ROLE_CHOICES,
  STAGE_CHOICES,
  STAGE_RULE_TABLE,
  STATUS_CHOICES,
} from '../../../src/crm/mapping.ts';
import type { SeedCase, SeedDocument, SeedEntry } from '../../seed/types.ts';
import { CASE_LOOKUP_COLUMNS, CHILD_LOOKUP_COLUMNS } from './schemas.ts';
import type { Row } from './table.ts';
import { parseTimestamp } from './timestamps.ts';

export function encodeCase(
  seedCase: Omit<SeedCase, 'timeline' | 'documents'>,
): Row {
  const { columns } = CASE_TABLE;
  return {
    [columns.id]: seedCase.id,
    [columns.reference]: seedCase.reference || null,
    [columns.title]: seedCase.title || null,
    [columns.applicantName]: seedCase.applicantName || null,
    [columns.licenceType]: seedCase.licenceType || null,
    [columns.premisesAddress]: seedCase.premisesAddress || null,
    [columns.stage]: STAGE_CHOICES[seedCase.stage],
    [columns.status]: STATUS_CHOICES[seedCase.status],
    [columns.submittedAt]: parseTimestamp(seedCase.submittedAt),
    [columns.dueAt]: parseTimestamp(seedCase.dueAt),
    [columns.closedAt]: parseTimestamp(seedCase.closedAt),
    [columns.modifiedOn]: parseTimestamp(seedCase.modifiedOn),
    [columns.createdAt]: parseTimestamp(seedCase.submittedAt),
    [CASE_LOOKUP_COLUMNS.team]: seedCase.teamId,
    [CASE_LOOKUP_COLUMNS.owner]: seedCase.ownerId ?? seedCase.teamId,
  };
}

export function encodeEntry(caseId: string, entry: SeedEntry): Row {
  const { columns } = ENTRY_TABLE;
  return {
    [columns.id]: entry.id,
    [columns.kind]: ENTRY_KIND_CHOICES[entry.kind],
    [columns.text]: entry.text || null,
    [columns.oldValue]: entry.oldValue,
    [columns.newValue]: entry.newValue,
    [columns.capturedAt]: parseTimestamp(entry.capturedAt),
    [columns.createdAt]: parseTimestamp(entry.createdAt),
    [CHILD_LOOKUP_COLUMNS.case]: caseId,
    [CHILD_LOOKUP_COLUMNS.actor]: entry.actorId,
  };
}

export function encodeDocument(caseId: string, document: SeedDocument): Row {
  const { columns } = DOCUMENT_TABLE;
  return {
    [columns.id]: document.id,
    [columns.fileName]: document.fileName,
    [columns.mimeType]: document.mimeType,
    [columns.sizeBytes]: document.sizeBytes,
    [columns.category]: document.category,
    [columns.sha256]: document.sha256,
    [columns.createdAt]: parseTimestamp(document.uploadedAt),
    [CHILD_LOOKUP_COLUMNS.case]: caseId,
    [CHILD_LOOKUP_COLUMNS.actor]: document.uploadedBy,
  };
}

export function encodeStageRule(rule: StageRule): Row {
  const { columns } = STAGE_RULE_TABLE;
  return {
    [columns.id]: randomUUID(),
    [columns.stage]: STAGE_CHOICES[rule.stage],
    [columns.nextStages]:
      rule.nextStages.map(stage => STAGE_CHOICES[stage]).join(',') || null,
    [columns.uploadsAllowed]: rule.uploadsAllowed,
    [columns.requiredCategories]: rule.requiredCategories.join('\n') || null,
    [columns.optionalCategories]: rule.optionalCategories.join('\n') || null,
    [columns.rolesAllowed]:
      rule.rolesAllowed.map(role => ROLE_CHOICES[role]).join(',') || null,
  };
}
