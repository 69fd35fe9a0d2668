import type { StageRule } from '../../src/cases/models.ts';

const OPTIONAL_CATEGORIES = [
  'Site photo',
  'Floor plan',
  'Correspondence',
  'Other',
];

export const STAGE_RULES: StageRule[] = [
  {
    stage: 'Intake',
    nextStages: ['Review', 'Closed'],
    uploadsAllowed: true,
    requiredCategories: ['Trade licence'],
    optionalCategories: OPTIONAL_CATEGORIES,
    rolesAllowed: ['officer', 'coordinator'],
  },
  {
    stage: 'Review',
    nextStages: ['Inspection', 'Intake'],
    uploadsAllowed: true,
    requiredCategories: [
      'Trade licence',
      'Insurance certificate',
      'Fire safety certificate',
    ],
    optionalCategories: OPTIONAL_CATEGORIES,
    rolesAllowed: ['officer', 'coordinator'],
  },
  {
    stage: 'Inspection',
    nextStages: ['Decision', 'Review'],
    uploadsAllowed: true,
    requiredCategories: ['Inspection report'],
    optionalCategories: OPTIONAL_CATEGORIES,
    rolesAllowed: ['officer', 'coordinator'],
  },
  {
    stage: 'Decision',
    nextStages: ['Inspection'],
    uploadsAllowed: false,
    requiredCategories: [],
    optionalCategories: [],
    rolesAllowed: ['officer', 'manager'],
  },
  {
    stage: 'Closed',
    nextStages: [],
    uploadsAllowed: false,
    requiredCategories: [],
    optionalCategories: [],
    rolesAllowed: [],
  },
];
