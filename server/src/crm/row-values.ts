import { HttpError } from '../http/errors.ts';

export type Row = Record<string, unknown>;

export function isRow(value: unknown): value is Row {
  return typeof value === 'object' && value !== null;
}

export function readRows(row: Row, property: string): Row[] {
  const value = row[property];
  if (!Array.isArray(value) || !value.every(isRow)) {
    throw createTypeError(property, 'an array of rows');
  }
  return value;
}

export function readString(row: Row, property: string): string {
  const value = row[property];
  if (typeof value !== 'string') {
    throw createTypeError(property, 'a string');
  }
  return value;
}

export function readNullableString(row: Row, property: string): string | null {
  const value = row[property];
  return typeof value === 'string' ? value : null;
}

/** The CRM stores empty text as null. */
export function readText(row: Row, property: string): string {
  return readNullableString(row, property) ?? '';
}

/** Reads null as 0. */
export function readNumber(row: Row, property: string): number {
  const value = row[property];
  return typeof value === 'number' ? value : 0;
}

export function readChoice<Name extends string>(
  row: Row,
  property: string,
  choices: Record<Name, number>,
): Name {
  const name = findChoiceName(choices, row[property]);
  if (name === undefined) {
    throw createTypeError(property, 'a mapped choice value');
  }
  return name;
}

/** Reads a multi-select column, skipping unmapped values. */
export function readChoices<Name extends string>(
  row: Row,
  property: string,
  choices: Record<Name, number>,
): Name[] {
  const values = readText(row, property).match(/\d+/g) ?? [];
  return values.flatMap(value => findChoiceName(choices, Number(value)) ?? []);
}

/** Reads the distinct, non-blank lines of a text column. */
export function readLines(row: Row, property: string): string[] {
  const lines = readText(row, property)
    .split('\n')
    .map(line => line.trim());
  return [...new Set(lines)].filter(line => line !== '');
}

export function findChoiceName<Name extends string>(
  choices: Record<Name, number>,
  value: unknown,
): Name | undefined {
  return (Object.keys(choices) as Name[]).find(name => choices[name] === value);
}

function createTypeError(property: string, expectedType: string): HttpError {
  return new HttpError(
    'upstream_failed',
    `CRM property ${property} is not ${expectedType}`,
  );
}
