import { describe, expect, it } from 'vitest';
import { buildNotices } from '../../src/notices/build-notices.ts';
import { convertEntryToEvent } from '../../src/notices/entry-event.ts';
import { createEvent } from './fixtures.ts';

function buildNoticesFor(...changes) {
  return buildNotices(changes.map(change => createEvent(change)));
}

describe('recipients of an assignment', () => {
  it.each([
    ['owner', 'previous', ['owner', 'previous']],
    ['owner', null, ['owner']],
    [null, 'previous', ['previous']],
    ['actor', 'previous', ['previous']],
    ['owner', 'actor', ['owner']],
  ])('to %s from %s are %o', (ownerId, previousOwnerId, expectedIds) => {
    const notices = buildNoticesFor({
      kind: 'assigned',
      ownerId,
      previousOwnerId,
    });

    expect(notices.map(({ userId }) => userId)).toEqual(expectedIds);
  });
});

it('keeps both notices of a stage and status change that is not a decision', () => {
  const notices = buildNoticesFor(
    { kind: 'stageChanged', newValue: 'Review' },
    { kind: 'statusChanged', newValue: 'OnHold' },
  );

  expect(notices).toMatchObject([
    { newValue: 'Review' },
    { newValue: 'OnHold' },
  ]);
});

describe('wording', () => {
  it.each([
    [
      { kind: 'assigned', previousOwnerId: null },
      'Assigned to you',
      'Omar Haddad assigned TL-1, Harbourview Hotel renewal.',
    ],
    [
      { kind: 'stageChanged', newValue: 'Decision' },
      'Moved to Decision',
      'Omar Haddad moved TL-1, Harbourview Hotel renewal.',
    ],
    [
      { kind: 'stageChanged', newValue: 'Closed' },
      'Case closed',
      'Omar Haddad closed TL-1, Harbourview Hotel renewal.',
    ],
    [
      { kind: 'statusChanged', newValue: 'OnHold' },
      'Now on hold',
      'Omar Haddad changed the status of TL-1.',
    ],
    [
      { actorName: null, caseTitle: '' },
      'Note added',
      'Someone left a note on TL-1.',
    ],
    [
      { caseTitle: 'Red Dunes Co.' },
      'Note added',
      'Omar Haddad left a note on TL-1, Red Dunes Co.',
    ],
  ])('describes %o', (change, title, body) => {
    expect(buildNoticesFor(change)).toMatchObject([{ title, body }]);
  });

  it.each([
    ['Floor plan', 'a floor plan'],
    ['Insurance certificate', 'an insurance certificate'],
    ['VAT certificate', 'a document'],
    ['Correspondence', 'a document'],
    ['Other', 'a document'],
    ['', 'a document'],
  ])('describes the category "%s" as %s', (category, phrase) => {
    expect(buildNoticesFor({ kind: 'documentAdded', category })).toMatchObject([
      { body: `Omar Haddad added ${phrase} to TL-1.` },
    ]);
  });

  it('describes a reassignment whose webhook has no owner name', () => {
    const notices = buildNoticesFor({
      kind: 'assigned',
      ownerName: null,
      previousOwnerId: 'previous',
    });

    expect(notices[1].title).toBe('Reassigned to a colleague');
  });

  it('describes a replayed entry whose case is no longer readable', () => {
    const entry = { kind: 'note', ownerId: 'owner', actorName: 'Omar Haddad' };

    expect(buildNotices([convertEntryToEvent(entry, null)])).toMatchObject([
      { body: 'Omar Haddad left a note on a case.' },
    ]);
  });
});
