export const caseDetail = {} as const;
