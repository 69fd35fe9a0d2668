import { createI18n } from '../../../i18n';
import { describeSyncState } from './syncSummary';

const { t } = createI18n();
const now = new Date(2027, 0, 8, 9, 40).getTime();

function getText({ unsentItems = [], isOnline = true, ...fields }) {
  const caseload = {
    status: 'ready',
    data: [{}, {}],
    updatedAt: now,
    isSavedForOffline: true,
    ...fields,
  };
  return describeSyncState({ caseload, unsentItems, isOnline }, now, t)?.text;
}

describe('describeSyncState', () => {
  it.each([
    ['Loading your cases…', { status: 'loading', data: undefined }],
    ['2 cases saved for offline · 09:40', {}],
    [
      '2 cases saved for offline · Yesterday, 17:05',
      { updatedAt: new Date(2027, 0, 7, 17, 5).getTime() },
    ],
    ['Not yet saved for offline', { isSavedForOffline: false }],
    ['Up to date', { data: [] }],
    [
      '2 changes waiting to send',
      { unsentItems: [{ state: 'sending' }, { state: 'pending' }] },
    ],
    [
      '1 change needs your attention',
      { unsentItems: [{ state: 'conflict' }, { state: 'pending' }] },
    ],
  ])('says "%s"', (expected, state) => {
    expect(getText(state)).toBe(expected);
  });

  it('does not claim to be up to date while offline', () => {
    expect(getText({ data: [], isOnline: false })).toBeUndefined();
  });
});
