import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { pickDocuments } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

it('keeps the rest of a selection when one document cannot be copied', async () => {
  pick.mockResolvedValue([
    { uri: 'content://drive/1', name: 'Empty.pdf' },
    { uri: 'content://drive/2', name: 'Plan.pdf' },
  ]);
  keepLocalCopy
    .mockResolvedValueOnce([{ status: 'error', copyError: 'No data' }])
    .mockResolvedValueOnce([
      { status: 'success', localUri: 'file:///cache/2' },
    ]);

  expect(await pickDocuments()).toMatchObject([
    { uri: 'content://drive/1', fileName: 'Empty.pdf' },
    { uri: 'file:///cache/2', fileName: 'Plan.pdf' },
  ]);
});

it('resolves with no files when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickDocuments()).toEqual([]);
});
