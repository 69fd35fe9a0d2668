import { groupTimelineEntries } from './timelineGroups';

const upload = {
  kind: 'upload',
  actorId: 'leila',
  createdAt: '2027-01-05T15:00:00Z',
  capturedAt: null,
};

it("groups an actor's consecutive uploads", () => {
  const earlierUpload = { ...upload, createdAt: '2027-01-05T14:40:00Z' };

  expect(groupTimelineEntries([upload, earlierUpload])).toEqual([
    [upload, earlierUpload],
  ]);
});

it.each([
  ['an entry of another kind', { kind: 'note' }],
  ["another actor's upload", { actorId: 'omar' }],
  ['an unsent upload', { unsentItem: { state: 'pending' } }],
  ['an upload captured hours earlier', { capturedAt: '2027-01-05T09:00:00Z' }],
])('ends a group at %s', (_description, fields) => {
  expect(
    groupTimelineEntries([upload, { ...upload, ...fields }, upload]),
  ).toHaveLength(3);
});
