import { ODataError } from './errors.ts';
import { tokenizeFilter, type Token } from './filter-tokens.ts';

const COMPARISON_OPERATORS = ['eq', 'ne', 'lt', 'le', 'gt', 'ge'] as const;

export type ComparisonOperator = (typeof COMPARISON_OPERATORS)[number];

/** A `dateTime` value is in milliseconds since the epoch. */
export type Literal =
  | { type: 'string' | 'guid'; value: string }
  | { type: 'integer' | 'dateTime'; value: number }
  | { type: 'boolean'; value: boolean }
  | { type: 'null'; value: null };

export interface Comparison {
  kind: 'comparison';
  column: string;
  operator: ComparisonOperator;
  literal: Literal;
}

export type Filter =
  | Comparison
  | { kind: 'and' | 'or'; left: Filter; right: Filter }
  | { kind: 'contains'; column: string; pattern: string };

function createSyntaxError(expected: string, token?: Token): ODataError {
  return new ODataError(
    'invalidQuery',
    `Expected ${expected} in $filter, found ${token?.text ?? 'the end'}`,
  );
}

function acceptText(tokens: Token[], text: string): boolean {
  return tokens[0]?.text === text && tokens.shift() !== undefined;
}

function expectText(tokens: Token[], text: string): void {
  if (!acceptText(tokens, text)) {
    throw createSyntaxError(`"${text}"`, tokens[0]);
  }
}

function expectType(tokens: Token[], type: Token['type']): string {
  const token = tokens.shift();
  if (token?.type !== type) {
    throw createSyntaxError(`a ${type}`, token);
  }
  return token.text;
}

function unquoteString(text: string): string {
  return text.slice(1, -1).replaceAll("''", "'");
}

function parseLiteral(token?: Token): Literal {
  switch (token?.type) {
    case 'string':
      return { type: 'string', value: unquoteString(token.text) };
    case 'guid':
      return { type: 'guid', value: token.text.toLowerCase() };
    case 'dateTime':
      return { type: 'dateTime', value: Date.parse(token.text) };
    case 'integer':
      return { type: 'integer', value: Number(token.text) };
  }
  if (token?.text === 'null') {
    return { type: 'null', value: null };
  }
  if (token?.text === 'true' || token?.text === 'false') {
    return { type: 'boolean', value: token.text === 'true' };
  }
  throw createSyntaxError('a literal', token);
}

function parseComparison(tokens: Token[]): Comparison {
  const column = expectType(tokens, 'name');
  const token = tokens.shift();
  const operator = COMPARISON_OPERATORS.find(text => text === token?.text);
  if (!operator) {
    throw createSyntaxError('a comparison operator', token);
  }
  const literal = parseLiteral(tokens.shift());
  return { kind: 'comparison', column, operator, literal };
}

function parseContains(tokens: Token[]): Filter {
  expectText(tokens, '(');
  const column = expectType(tokens, 'name');
  expectText(tokens, ',');
  const pattern = unquoteString(expectType(tokens, 'string'));
  expectText(tokens, ')');
  return { kind: 'contains', column, pattern };
}

function parseCondition(tokens: Token[]): Filter {
  if (acceptText(tokens, '(')) {
    const filter = parseDisjunction(tokens);
    expectText(tokens, ')');
    return filter;
  }
  return acceptText(tokens, 'contains')
    ? parseContains(tokens)
    : parseComparison(tokens);
}

function parseConjunction(tokens: Token[]): Filter {
  const left = parseCondition(tokens);
  return acceptText(tokens, 'and')
    ? { kind: 'and', left, right: parseConjunction(tokens) }
    : left;
}

function parseDisjunction(tokens: Token[]): Filter {
  const left = parseConjunction(tokens);
  return acceptText(tokens, 'or')
    ? { kind: 'or', left, right: parseDisjunction(tokens) }
    : left;
}

/** Parses comparisons, `contains`, `and`, `or` and parentheses, and rejects the rest. */
export function parseFilter(expression: string): Filter {
  const tokens = tokenizeFilter(expression);
  const filter = parseDisjunction(tokens);
  if (tokens.length > 0) {
    throw createSyntaxError('the end', tokens[0]);
  }
  return filter;
}
