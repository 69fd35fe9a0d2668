import type { CaseStatus, Stage } from '../../src/cases/models.ts';

export const NOTES_BY_STAGE: Record<Exclude<Stage, 'Closed'>, string[]> = {
  Intake: [
    'Application fee received. The receipt has gone to the applicant.',
    'The trading name on the form differs from the trade register. Asked which is current.',
    'Spoke to the owner, who prefers calls before 10:00.',
    'No complaints on record for these premises in the last three years.',
    'Section 4 of the form is unsigned. The applicant will bring a signed copy to the counter.',
    'The applicant’s agent is handling all correspondence.',
  ],
  Review: [
    'The insurance schedule lists the old address. The broker is reissuing it.',
    'Planning confirmed that the use is permitted.',
    'The stated capacity matches the floor plan.',
    'Two first-aid certificates lapse next month. Refresher training is booked.',
    'Checked the directors against the disqualification register: no matches.',
    'Environmental Health has no objection.',
  ],
  Inspection: [
    'Escape routes clear and well lit. Extinguishers serviced in the last six months.',
    'Handrail on the rear steps is loose. The manager will send a photo of the repair.',
    'The price list and the complaints procedure are displayed at reception.',
    'Nobody on site at the agreed time. Visit rebooked by phone.',
    'Step-free entrance in place. The accessible toilet’s alarm cord was tied up; freed during the visit.',
    'First-aid kit restocked. Staff knew where the assembly point is.',
  ],
  Decision: [
    'All points from the visit have been put right.',
    'Suggest a condition: no outdoor music after 22:00.',
    'The neighbour’s objection concerns parking, which is outside our remit.',
    'The applicant hopes to hear before the season opens.',
  ],
};

export const COMMENTS_BY_STATUS: Record<CaseStatus, string[]> = {
  Open: ['Reply received.', 'The applicant has sent what we asked for.', ''],
  OnHold: [
    'Building work is still under way.',
    'Waiting for the planning decision.',
    'The premises are shut for the low season.',
  ],
  AwaitingApplicant: [
    'Asked for an up-to-date staff list.',
    'Asked for the landlord’s written consent.',
    'The balance of the fee is outstanding.',
  ],
  Approved: [
    'Meets every standard. Granted for twelve months.',
    'Granted with the usual conditions.',
    '',
  ],
  Rejected: [
    'The second escape route was still blocked at the follow-up visit.',
    'The premises exceed the permitted capacity.',
  ],
  Withdrawn: [
    'The applicant has sold the business.',
    'The applicant will apply again next season.',
  ],
};
