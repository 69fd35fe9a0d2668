import { createI18n } from '../../i18n';
import { describeSignOutLoss } from './signOutWarning';

const { t } = createI18n();
const createItem = (kind, fields = {}) => ({
  kind,
  caseId: 'a',
  caseTitle: 'Red Dunes Camp',
  ...fields,
});

describe('describeSignOutLoss', () => {
  it('names the case if all the work belongs to one', () => {
    const items = [
      createItem('upload', { payload: { mimeType: 'image/jpeg' } }),
      createItem('note'),
    ];

    expect(describeSignOutLoss(items, [], t)).toBe(
      'If you sign out now, 1 note and 1 photo for Red Dunes Camp will be deleted from this phone.',
    );
  });

  it('counts each kind of work across cases, drafts included', () => {
    const items = [createItem('note'), createItem('note'), createItem('stage')];

    expect(describeSignOutLoss(items, [{ caseId: 'b' }], t)).toBe(
      'If you sign out now, 2 notes, 1 stage change and 1 draft will be deleted from this phone.',
    );
  });

  it('counts a photo that was never submitted as a photo', () => {
    const draft = { kind: 'upload', caseId: 'a', mimeType: 'image/jpeg' };

    expect(describeSignOutLoss([], [draft], t)).toBe(
      'If you sign out now, 1 photo will be deleted from this phone.',
    );
  });
});
