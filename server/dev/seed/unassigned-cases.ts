import {
  addDocument,
  addNote,
  type CaseScript,
  setStage,
  setStatus,
} from './case-script.ts';
import { TEAMS, USERS } from './users.ts';

const { omar } = USERS;

/** The cases at the top of the Coastal District's queue. */
export const UNASSIGNED_CASES: CaseScript[] = [
  {
    reference: 'TL-2026-04990',
    title: 'Lantern Yard Hostel new licence',
    applicantName: 'Lantern Yard Collective',
    licenceType: 'Hostel',
    premisesAddress: '3 Lantern Yard, Old Town',
    teamId: TEAMS.coastal.id,
    submittedDaysAgo: 15,
    dueInDays: -1,
    events: [
      [15, '10:25', omar, addDocument('Trade licence')],
      [3, '14:30', omar, addNote('The applicant rang to ask for a visit.')],
    ],
  },
  {
    reference: 'TL-2027-00014',
    title: 'Old Town Walks guide permit',
    applicantName: 'Old Town Walks',
    licenceType: 'Tour guide',
    premisesAddress: '18 Market Square, Old Town',
    teamId: TEAMS.coastal.id,
    submittedDaysAgo: 4,
    dueInDays: 7,
    events: [],
  },
  {
    reference: 'TL-2027-00021',
    title: 'The Regent star reclassification',
    applicantName: 'Regent Hotels Group',
    licenceType: 'Hotel',
    premisesAddress: '1 Regent Crescent, Port Alder',
    teamId: TEAMS.coastal.id,
    submittedDaysAgo: 3,
    dueInDays: 14,
    events: [
      [3, '09:50', omar, addDocument('Trade licence')],
      [3, '09:55', omar, setStage('Review')],
      [2, '12:10', omar, setStatus('OnHold', 'The lobby is being refitted.')],
    ],
  },
  {
    reference: 'TL-2027-00026',
    title: 'Cliff Path Lodge renewal',
    applicantName: 'North Head Lettings',
    licenceType: 'Holiday home',
    premisesAddress: 'Cliff Path, North Head',
    teamId: TEAMS.coastal.id,
    submittedDaysAgo: 2,
    dueInDays: 15,
    events: [[1, '09:15', omar, addDocument('Trade licence')]],
  },
];
