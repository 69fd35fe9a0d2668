import { listDocumentSlots } from './documentSlots';

const category = 'Trade licence';

function createUpload(state, uploadCategory = category) {
  return { kind: 'upload', state, payload: { category: uploadCategory } };
}

it.each([
  ['missing', 'without a file', [], []],
  ['provided', 'when the server has a file', [{ category }], []],
  ['pending', 'while an upload is queued', [], [createUpload('pending')]],
  ['pending', 'while an upload is being sent', [], [createUpload('sending')]],
  ['missing', 'after its upload failed', [], [createUpload('failed')]],
  [
    'missing',
    'with an upload in another category',
    [],
    [createUpload('pending', 'Other')],
  ],
  [
    'provided',
    'while a second file is queued',
    [{ category }],
    [createUpload('pending')],
  ],
])('marks a slot %s %s', (state, _condition, documents, unsentItems) => {
  expect(listDocumentSlots({ documents, unsentItems }, [category])).toEqual([
    { category, state },
  ]);
});
