import fc from 'fast-check';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { createPdf } from '../documents/fixtures.ts';

/** Text with a meaning in URLs, SQL, OData, multipart bodies or JavaScript. */
const SPECIAL_TEXT = fc.constantFrom(
  ...['', ' ', '\0', '\r\n', '\ud800', '%', '%00', '../', "'", '"', '\\', '['],
  ...['__proto__', 'constructor', '--batch', '$1', '-1', '1e999', '👩🏽‍🚒', 'رخصة'],
);

const TEXT = fc.string({
  unit: fc.oneof(SPECIAL_TEXT, fc.string({ unit: 'binary', maxLength: 4 })),
  maxLength: 4,
});

const DATE_TIME = fc.oneof(
  fc.date({ noInvalidDate: true }).map(date => date.toISOString()),
  fc.constantFrom(
    '0000-01-01T00:00:00Z',
    '1900-01-01T00:00:00Z',
    '2016-12-31T23:59:60Z',
    '2026-03-01t09:00:00.123456789z',
    '2026-03-01 09:00:00+0400',
    '2026-03-01T09:00:00+04',
    '9999-12-31T23:59:59Z',
    '9999-12-31T23:59:59-23:59',
  ),
);

/** Signatures whose formats have a header that the type detection parses. */
const FILE_SIGNATURES = [
  '\x89PNG\r\n\x1a\n',
  '\xff\xd8\xff',
  'PK\x03\x04',
  '\x1f\x8b\x08',
  'ID3',
  'II*\0',
  '\x1a\x45\xdf\xa3',
  '',
];

const FILE = fc
  .oneof(
    fc.constant([createPdf()]),
    fc.tuple(
      fc.constantFrom(
        ...FILE_SIGNATURES.map(text => Buffer.from(text, 'latin1')),
      ),
      fc.uint8Array({ maxLength: 64, size: 'max' }),
    ),
  )
  .map(parts => new Blob(parts));

const arbitrariesByPattern = new Map();

/**
 * Generates values that mostly satisfy `schema`, so that requests pass
 * validation and reach the handler. `knownValues` holds, by property name, what
 * no generator can guess, such as the id of an existing case.
 */
export function createValueArbitrary(schema, knownValues, propertyName?) {
  const matchingValues = knownValues[propertyName];
  return fc.oneof(
    {
      weight: 1,
      arbitrary: fc.oneof(TEXT, fc.jsonValue(), fc.constant(undefined)),
    },
    {
      weight: matchingValues ? 2 : 12,
      arbitrary: createTypedArbitrary(schema, knownValues),
    },
    ...(matchingValues
      ? [{ weight: 10, arbitrary: fc.constantFrom(...matchingValues) }]
      : []),
  );
}

/** Generates the `path`, `query` or `header` parameters of `operation`. */
export function createParametersArbitrary(operation, location, knownValues) {
  const parameters = (operation.parameters ?? []).filter(
    parameter => parameter.in === location,
  );
  return createObjectArbitrary(
    {
      properties: Object.fromEntries(
        parameters.map(({ name, schema }) => [name, schema]),
      ),
      required: parameters
        .filter(({ required }) => required)
        .map(({ name }) => name),
    },
    knownValues,
  );
}

function createTypedArbitrary(schema, knownValues) {
  if (schema.$ref) {
    const name = schema.$ref.split('/').at(-1);
    return createTypedArbitrary(
      openApiDocument.components.schemas[name],
      knownValues,
    );
  }
  switch (schema.type) {
    case 'object':
      return createObjectArbitrary(schema, knownValues);
    case 'array':
      return fc.array(createValueArbitrary(schema.items, knownValues));
    case 'boolean':
      return fc.boolean();
    case 'string':
      return createStringArbitrary(schema);
    default:
      throw new Error(`No arbitrary for the schema ${JSON.stringify(schema)}`);
  }
}

function createObjectArbitrary({ properties, required = [] }, knownValues) {
  const entries = Object.entries(properties).map(([name, schema]) => [
    name,
    createValueArbitrary(schema, knownValues, name),
  ]);
  return fc.record(Object.fromEntries(entries), { requiredKeys: required });
}

function createStringArbitrary(schema) {
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  if (schema.format) {
    return { binary: FILE, 'date-time': DATE_TIME }[schema.format];
  }
  if (schema.maxLength) {
    const textAtLimit = fc
      .tuple(fc.constantFrom('a', '1', "'", '😀'), fc.nat(1))
      .map(([character, excess]) =>
        character.repeat(schema.maxLength + excess),
      );
    return fc.oneof(
      { weight: 4, arbitrary: TEXT },
      { weight: 1, arbitrary: textAtLimit },
    );
  }
  return schema.pattern ? getPatternArbitrary(schema.pattern) : TEXT;
}

/** Memoized, because compiling a pattern takes longer than a request. */
function getPatternArbitrary(pattern) {
  if (!arbitrariesByPattern.has(pattern)) {
    arbitrariesByPattern.set(pattern, fc.stringMatching(new RegExp(pattern)));
  }
  return arbitrariesByPattern.get(pattern);
}
