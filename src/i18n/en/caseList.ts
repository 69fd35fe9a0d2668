export const caseList = {} as const;
