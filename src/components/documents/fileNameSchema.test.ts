import { createI18n } from '../../i18n';
import { createFileNameSchema } from './fileNameSchema';

const schema = createFileNameSchema('.jpg', createI18n().t);

it.each([
  ['  Rear\n exit ', 'Rear exit.jpg'],
  ['Rear exit.JPG', 'Rear exit.jpg'],
  ['Rear exit.pdf', 'Rear exit.jpg'],
  ['Room 1.2', 'Room 1.2.jpg'],
  ['مخرج\0 خلفي', 'مخرج خلفي.jpg'],
])('parses %j as %s', (input, expected) => {
  expect(schema.parse(input)).toBe(expected);
});

it.each(['', '  ', '.jpg'])('rejects %j as missing', input => {
  expect(schema.safeParse(input).error.issues).toMatchObject([
    { message: 'Enter a name.' },
  ]);
});

it('counts the extension towards the limit of 255 characters', () => {
  expect(schema.parse('a'.repeat(251))).toHaveLength(255);
  expect(schema.safeParse('a'.repeat(252)).success).toBe(false);
});
