import type { TFunction } from 'i18next';
import { z } from 'zod/v3';
import { getStem, MAX_FILE_NAME_LENGTH } from '../../sync/files/fileNames';
import { countCharacters, createTextSchema } from '../../utils/textSchema';

/** Parses a typed name, with or without an extension, into one that ends with `extension`. */
export function createFileNameSchema(
  extension: string,
  t: TFunction,
): z.ZodType<string> {
  const countExcess = (stem: string): number =>
    countCharacters(stem + extension) - MAX_FILE_NAME_LENGTH;

  return createTextSchema(t)
    .transform(name => getStem(name.replace(/\s+/g, ' ')).trim())
    .pipe(
      z
        .string()
        .min(1, t('documents.draft.nameMissing'))
        .refine(
          stem => countExcess(stem) <= 0,
          stem => ({
            message: t('caseDetail.form.tooLong', { count: countExcess(stem) }),
          }),
        ),
    )
    .transform(stem => stem + extension);
}
