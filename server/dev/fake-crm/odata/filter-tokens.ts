import { ODataError } from './errors.ts';

export const GUID_PATTERN =
  '[0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}';

/** In matching order: a GUID can start like a timestamp, an integer or a name. */
const TOKEN_PATTERNS = [
  ['string', /'(?:[^']|'')*'/y],
  ['guid', new RegExp(GUID_PATTERN, 'y')],
  ['dateTime', /\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?Z/y],
  ['integer', /-?\d+/y],
  ['name', /[a-zA-Z_]\w*/y],
  ['punctuation', /[(),:]/y],
  ['space', / +/y],
] as const;

export interface Token {
  type: (typeof TOKEN_PATTERNS)[number][0];
  text: string;
}

function readToken(expression: string, index: number): Token {
  for (const [type, pattern] of TOKEN_PATTERNS) {
    pattern.lastIndex = index;
    const match = pattern.exec(expression);
    if (match) {
      return { type, text: match[0] };
    }
  }
  throw new ODataError(
    'invalidQuery',
    `Syntax error at index ${index} of $filter "${expression}"`,
  );
}

export function tokenizeFilter(expression: string): Token[] {
  const tokens: Token[] = [];
  for (let index = 0; index < expression.length;) {
    const token = readToken(expression, index);
    index += token.text.length;
    tokens.push(token);
  }
  return tokens.filter(token => token.type !== 'space');
}
