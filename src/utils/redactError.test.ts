import { inspect } from 'node:util';
import { redactError } from './redactError';

const SECRET = 'Harbourview';

describe('redactError', () => {
  it.each([
    ['the message', new Error(`Cannot render ${SECRET}`)],
    [
      'a message line that looks like a frame',
      new Error(`Note:\n    at ${SECRET} 10:15:00`),
    ],
    [
      'a property',
      Object.assign(new Error('Failed'), {
        headers: { Authorization: SECRET },
      }),
    ],
    ['the cause', new Error('Failed', { cause: SECRET })],
    [
      'the name',
      Object.assign(new Error('Failed'), { name: `${SECRET} Hotel` }),
    ],
    ['a thrown string', SECRET],
    ['a thrown object', { title: SECRET }],
  ])('removes content from %s', (_name, error) => {
    expect(inspect(redactError(error), { showHidden: true })).not.toContain(
      SECRET,
    );
  });

  it('keeps the type', () => {
    expect(redactError(new TypeError(SECRET)).name).toBe('TypeError');
  });

  it('keeps Hermes stack frames', () => {
    const frame = '    at saveWrites (address at index.android.bundle:1:48213)';
    const error = Object.assign(new Error(SECRET), {
      stack: `Error: ${SECRET}\n${frame}`,
    });

    expect(redactError(error).stack).toBe(`Error\n${frame}`);
  });
});
