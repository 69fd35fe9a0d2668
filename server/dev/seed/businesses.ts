import type { CaseScript } from './case-script.ts';
import { getCyclicItem, type Random } from './random.ts';

const NAMES = [
  'Amber Bay',
  'Anchor Point',
  'Bramble Hill',
  'Captain’s Cove',
  'Cedar Court',
  'Coral Gate',
  'Curlew',
  'Driftwood',
  'Eastcliff',
  'Ferryman’s',
  'Golden Sands',
  'Gull Rock',
  'Halfmoon',
  'Jasmine Court',
  'Juniper',
  'Kingfisher',
  'Larkspur',
  'Lighthouse',
  'Marram',
  'Mill Pond',
  'Miramar',
  'Northwind',
  'Olive Grove',
  'Osprey',
  'Pebble Beach',
  'Pilgrim’s Way',
  'Quayside',
  'Rosemary',
  'Samphire',
  'Sandpiper',
  'Sea Holly',
  'Silver Birch',
  'Tamarisk',
  'Three Palms',
  'Tidewater',
  'Whitewater',
  'Windlass',
];

const BUSINESS_TYPES = [
  { licenceType: 'Hotel', suffix: 'Hotel' },
  { licenceType: 'Guest house', suffix: 'Guest House' },
  { licenceType: 'Holiday home', suffix: 'Cottage' },
  { licenceType: 'Tour operator', suffix: 'Tours' },
  { licenceType: 'Campsite', suffix: 'Camp' },
  { licenceType: 'Hostel', suffix: 'Hostel' },
  { licenceType: 'Hotel', suffix: 'Inn' },
  { licenceType: 'Travel agency', suffix: 'Travel' },
  { licenceType: 'Holiday home', suffix: 'Villa' },
  { licenceType: 'Activity centre', suffix: 'Adventures' },
];

const APPLICATION_TYPES = [
  'renewal',
  'renewal',
  'renewal',
  'new licence',
  'new licence',
  'change of owner',
  'extension',
  'compliance check',
];
const COMPANY_SUFFIXES = ['Ltd', 'Leisure Ltd', 'Holdings', 'Group', '& Co.'];
const STREETS = [
  'Marina Parade',
  'Chapel Lane',
  'Harbour Street',
  'Ropewalk',
  'Customs House Road',
  'Beacon Hill',
  'Station Approach',
  'Orchard Way',
  'King’s Terrace',
  'Mill Lane',
  'Victoria Avenue',
];
const TOWNS = [
  'Port Alder',
  'Old Town',
  'Upper Town',
  'North Head',
  'Saltmarsh',
  'Westhaven',
];

type Business = Pick<
  CaseScript,
  'title' | 'applicantName' | 'licenceType' | 'premisesAddress'
>;

/** The lengths of `NAMES` and `BUSINESS_TYPES` are coprime, so every pair occurs before one repeats. */
export function generateBusiness(index: number, random: Random): Business {
  const name = getCyclicItem(NAMES, index);
  const { licenceType, suffix } = getCyclicItem(BUSINESS_TYPES, index);
  return {
    title: `${name} ${suffix} ${random.pickItem(APPLICATION_TYPES)}`,
    applicantName: `${name} ${random.pickItem(COMPANY_SUFFIXES)}`,
    licenceType,
    premisesAddress: `${random.pickInteger(1, 96)} ${random.pickItem(STREETS)}, ${random.pickItem(TOWNS)}`,
  };
}
