import type { ControlClient } from '../../server/dev/control/client';
import type { NewCase } from '../../server/dev/control/types';
import type { SeedUser } from '../../server/dev/seed/types';
import type { CaseDetail, Role } from '../../src/types/api';

const DAY_MS = 24 * 60 * 60 * 1000;

export const LONG_FILE_NAME =
  'Fire safety certificate for the east wing, conference centre and roof terrace (signed and stamped) FINAL v3.pdf';

export const LONG_CASE_FIELDS = {
  reference: 'TL-2026-004968-AMENDMENT-02',
  title:
    'The Royal Esplanade Grand Hotel, Conference Centre and Thalassotherapy Spa extension of premises and change of classification',
  applicantName:
    'Royal Esplanade International Hospitality and Leisure Management Holdings (Port Alder) Limited',
  licenceType: 'Resort, conference hotel and serviced apartments',
  premisesAddress:
    'East Wing and Garden Pavilion, 112-148 Queen Adelaide Esplanade, Llanfairpwllgwyngyll Marina Quarter, Port Alder',
};

export interface CaseTeam {
  user: SeedUser;
  colleague: SeedUser;
  caseDetail: CaseDetail;
}

/** Creates a new team in which `user`, who has `role`, owns one overdue case at Review. `colleague` is a coordinator. */
export async function createLongNameTeam(
  crm: ControlClient,
  role: Role,
  caseFields: Partial<NewCase> = {},
): Promise<CaseTeam> {
  const user = await crm.createUser({
    role,
    displayName: 'Alexandra Konstantinopoulou-Featherstonehaugh',
  });
  const colleague = await crm.createUser({
    role: 'coordinator',
    teamId: user.teamId,
    displayName: 'Abdulrahman bin Mohammed Al-Mansouri Wolfeschlegelstein',
  });
  const caseDetail = await crm.createCase({
    ...LONG_CASE_FIELDS,
    teamId: user.teamId,
    ownerId: user.id,
    stage: 'Review',
    status: 'AwaitingApplicant',
    submittedAt: new Date(Date.now() - 160 * DAY_MS).toISOString(),
    dueAt: new Date(Date.now() - 128 * DAY_MS).toISOString(),
    ...caseFields,
  });
  return { user, colleague, caseDetail };
}
