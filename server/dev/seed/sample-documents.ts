import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { StoredDocument } from '../../src/crm/crm-client.ts';
import { getContentPath } from '../../src/documents/storage.ts';
import { renderPdf } from './pdf.ts';
import { PICTURES } from './pictures.ts';

const DEFAULT_FILE_NAMES: Partial<Record<string, string>> = {
  'Insurance certificate': 'Public liability cover.pdf',
  'Site photo': 'Front entrance.png',
  'Floor plan': 'Ground floor plan.pdf',
  Correspondence: 'Letter to applicant.pdf',
  Other: 'Fee receipt.pdf',
};

const ISSUERS: Partial<Record<string, string>> = {
  'Trade licence': 'Department of Trade',
  'Insurance certificate': 'Alder Mutual Insurance',
  'Fire safety certificate': 'Fire and Rescue Service',
  'Floor plan': 'Marsh & Vale Surveyors',
};

const BODY_LINES: Partial<Record<string, string[]>> = {
  'Trade licence': [
    'The holder is registered to provide tourism services at the premises.',
    'This licence is valid for twelve months and is not transferable.',
  ],
  'Insurance certificate': [
    'The policy covers public liability of up to 5,000,000 for any one event.',
    'Cover extends to guests, visitors and organised excursions.',
  ],
  'Fire safety certificate': [
    'Alarms, emergency lighting and extinguishers were tested and passed.',
    'Escape routes are signed, lit and free of obstruction.',
  ],
  'Inspection report': [
    'Areas inspected: reception, guest areas, kitchen and escape routes.',
    'Records inspected: guest register, staff training and maintenance log.',
    'The findings were discussed with the duty manager on the day.',
  ],
  'Floor plan': [
    'Reception and lounge: 42 square metres, one exit to the street.',
    'Dining room: 56 square metres, two exits to the terrace.',
    'Kitchen and stores: 31 square metres, one exit to the rear yard.',
  ],
  Correspondence: [
    'Thank you for your application, which is now with a licensing officer.',
    'Please quote your reference whenever you contact us.',
  ],
  Other: ['The application fee was received in full.'],
};

interface SampleDocumentOptions {
  documentDirectory: string;
  caseId: string;
  category: string;
  /** The name of a picture selects that picture; any other name gives a PDF. */
  fileName?: string;
  /** Lines that open a PDF's text, such as the reference and the premises. */
  subjectLines?: string[];
}

/** Writes a file that suits `category` to the path from which the server downloads it. */
export async function writeSampleDocument({
  documentDirectory,
  caseId,
  category,
  fileName = DEFAULT_FILE_NAMES[category] ?? `${category}.pdf`,
  subjectLines = [],
}: SampleDocumentOptions): Promise<
  Pick<StoredDocument, 'fileName' | 'mimeType' | 'sizeBytes' | 'sha256'>
> {
  const picture = PICTURES[fileName];
  const contents =
    picture ??
    renderPdf({
      issuer: ISSUERS[category] ?? 'Tourism Licensing Authority',
      heading: fileName.replace(/\.pdf$/, ''),
      lines: [...subjectLines, ...(BODY_LINES[category] ?? [])],
    });
  const sha256 = createHash('sha256').update(contents).digest('hex');
  const contentPath = getContentPath(documentDirectory, { caseId, sha256 });
  await mkdir(dirname(contentPath), { recursive: true });
  await writeFile(contentPath, contents);
  return {
    fileName,
    mimeType: picture ? 'image/png' : 'application/pdf',
    sizeBytes: contents.length,
    sha256,
  };
}
