import { createI18n } from '../i18n';
import { createTextSchema } from './textSchema';

const schema = createTextSchema(createI18n().t);

it('trims the ends and keeps inner line breaks', () => {
  expect(schema.parse(' Kitchen\n\nPool \n')).toBe('Kitchen\n\nPool');
});

it('removes NUL and lone surrogates, and keeps surrogate pairs', () => {
  expect(schema.parse('Fire\u0000 exit\ud83d 🔥\udd25')).toBe('Fire exit 🔥');
});
