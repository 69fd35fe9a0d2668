import type { TFunction } from 'i18next';
// Metro does not tree-shake, and the `zod` and `zod/mini` entries add 500 kB to this one.
import { z } from 'zod/v3';

export const MAX_TEXT_LENGTH = 2000;

/** NUL or a lone surrogate. Pasted text can contain them, and the server rejects both. */
const UNENCODABLE_CHARACTER = /^[\0\ud800-\udfff]$/;

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function normalizeText(text: string): string {
  return Array.from(text)
    .filter(character => !UNENCODABLE_CHARACTER.test(character))
    .join('')
    .trim();
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Returns the schema of a note or a comment. */
export function createTextSchema(t: TFunction): z.ZodType<string> {
  return z
    .string()
    .refine(
      text => countCharacters(text) <= MAX_TEXT_LENGTH,
      text => ({
        message: t('caseDetail.form.tooLong', {
          count: countCharacters(text) - MAX_TEXT_LENGTH,
        }),
      }),
    )
    .transform(normalizeText);
}
