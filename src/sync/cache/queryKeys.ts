import type { CaseListParams } from '../../types/api';

export const queryKeys = {
  case: (caseId: string) => ['case', caseId] as const,
  caseload: ['caseload'],
  caseLists: ['caseList'],
  caseList: (params: CaseListParams) => ['caseList', params] as const,
  stageRules: ['stageRules'],
  team: ['team'],
  dashboard: ['dashboard'],
  notices: ['notices'],
  notificationPrefs: ['notificationPrefs'],
  storedDocuments: ['storedDocuments'],
} as const;
