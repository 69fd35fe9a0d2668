import { readdir, unlink } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { pickPhotos } from './photoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  readdir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const REPORTED_COPY = 'rn_image_picker_lib_temp_1.jpg';
const OTHER_COPY = 'rn_image_picker_lib_temp_2.jpg';

beforeEach(() => {
  unlink.mockClear();
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: `file:///cache/${REPORTED_COPY}` }],
  });
});

function stubCacheDirectory({ beforePicking, afterPicking }) {
  readdir
    .mockResolvedValueOnce(beforePicking)
    .mockResolvedValueOnce(afterPicking);
}

it('deletes only the copy that the picker does not report', async () => {
  stubCacheDirectory({
    beforePicking: [],
    afterPicking: [REPORTED_COPY, OTHER_COPY, 'resized-1.jpg'],
  });

  await pickPhotos();

  expect(unlink.mock.calls).toEqual([[`/cache/${OTHER_COPY}`]]);
});

it('keeps the copies of an earlier selection', async () => {
  stubCacheDirectory({
    beforePicking: [OTHER_COPY],
    afterPicking: [REPORTED_COPY, OTHER_COPY],
  });

  await pickPhotos();

  expect(unlink).not.toHaveBeenCalled();
});
