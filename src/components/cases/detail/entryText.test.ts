import { createI18n } from '../../../i18n';
import { formatEntryTime, getEntryText } from './entryText';

const { t } = createI18n();

describe('formatEntryTime', () => {
  const now = Date.parse('2027-01-08T18:00');

  it.each([
    [null, '2027-01-07T16:20', 'Yesterday, 16:20'],
    ['2027-01-08T09:37:55', '2027-01-08T09:38', '09:38'],
    ['2027-01-08T09:00', '2027-01-08T17:30', 'written 09:00 · sent 17:30'],
    [
      '2027-01-05T11:10',
      '2027-01-05T15:46',
      'written 5 Jan, 11:10 · sent 15:46',
    ],
    [
      '2027-01-05T11:10',
      '2027-01-08T08:02',
      'written 5 Jan, 11:10 · sent 8 Jan, 08:02',
    ],
  ])(
    'formats capturedAt %s and createdAt %s as "%s"',
    (capturedAt, createdAt, expected) => {
      expect(
        formatEntryTime({ kind: 'note', capturedAt, createdAt }, now, t),
      ).toBe(expected);
    },
  );
});

describe('getEntryText', () => {
  it('counts grouped uploads and names each category once', () => {
    const group = ['Site photo', 'Floor plan', 'Site photo'].map(newValue => ({
      kind: 'upload',
      newValue,
    }));

    expect(getEntryText(group, t)).toEqual({
      title: '3 documents added',
      detail: 'Site photo, Floor plan',
    });
  });

  it('names the new and the previous owner', () => {
    const entry = {
      kind: 'assign',
      oldValue: 'Omar Haddad',
      newValue: 'Daniel Reid',
    };

    expect(getEntryText([entry], t)).toEqual({
      title: 'Assigned to Daniel Reid',
      detail: 'Previously Omar Haddad',
    });
  });

  it('uses a general title for a change without values', () => {
    const entry = { kind: 'stage', oldValue: null, newValue: null };

    expect(getEntryText([entry], t).title).toBe('Stage changed');
  });
});
