import { ODataError } from './errors.ts';
import { parseFilter, type Filter } from './filter-parser.ts';

const MAX_PAGE_SIZE = 5000;

export interface SortKey {
  column: string;
  isDescending: boolean;
}

export interface RowQuery {
  select: string[];
  filter?: Filter;
  orderBy: SortKey[];
  top: number;
  expand: { property: string; query: RowQuery }[];
}

export interface AggregateQuery {
  filter: Filter;
  groupBy?: string;
  countAlias: string;
}

type Options = Record<string, string | undefined>;

function createOptionError(name: string, value: string): ODataError {
  return new ODataError('invalidQuery', `Unsupported ${name} "${value}"`);
}

function collectOptions(
  entries: Iterable<string[]>,
  supportedNames: string[],
): Options {
  const options: Options = {};
  for (const [name = '', value] of entries) {
    if (!supportedNames.includes(name) || name in options) {
      throw createOptionError('or repeated query option', name);
    }
    options[name] = value;
  }
  return options;
}

function parseSortKey(text: string): SortKey {
  const [, column, direction] = /^(\w+) (asc|desc)$/.exec(text) ?? [];
  if (column === undefined) {
    throw createOptionError('$orderby', text);
  }
  return { column, isDescending: direction === 'desc' };
}

function parseTop(text: string): number {
  if (!/^[1-9]\d*$/.test(text) || Number(text) > MAX_PAGE_SIZE) {
    throw createOptionError('$top', text);
  }
  return Number(text);
}

function parseExpand(text: string): RowQuery['expand'] {
  return text.split(/(?<=\)),/).map(item => {
    const [, property, optionText] = /^(\w+)\(([^()]+)\)$/.exec(item) ?? [];
    if (property === undefined || optionText === undefined) {
      throw createOptionError('$expand', item);
    }
    const entries = optionText.split(';').map(option => option.split('='));
    const options = collectOptions(entries, ['$select', '$orderby']);
    return { property, query: createRowQuery(options) };
  });
}

function createRowQuery(options: Options): RowQuery {
  const { $select, $filter, $orderby, $top, $expand } = options;
  if ($select === undefined) {
    throw new ODataError(
      'invalidQuery',
      'A query without $select is unsupported',
    );
  }
  return {
    select: $select.split(','),
    filter: $filter === undefined ? undefined : parseFilter($filter),
    orderBy: $orderby?.split(',').map(parseSortKey) ?? [],
    top: $top === undefined ? MAX_PAGE_SIZE : parseTop($top),
    expand: $expand === undefined ? [] : parseExpand($expand),
  };
}

export function parseRowQuery(parameters: URLSearchParams): RowQuery {
  return createRowQuery(
    collectOptions(parameters, [
      '$select',
      '$filter',
      '$orderby',
      '$top',
      '$expand',
    ]),
  );
}

const APPLY_PATTERNS = [
  /^filter\((?<filter>.+)\)\/aggregate\(\$count as (?<countAlias>\w+)\)$/s,
  /^filter\((?<filter>.+)\)\/groupby\(\((?<groupBy>\w+)\),aggregate\(\$count as (?<countAlias>\w+)\)\)$/s,
];

export function parseAggregateQuery(
  parameters: URLSearchParams,
): AggregateQuery {
  const { $apply = '' } = collectOptions(parameters, ['$apply']);
  const { filter, groupBy, countAlias } =
    APPLY_PATTERNS.map(pattern => pattern.exec($apply)).find(Boolean)?.groups ??
    {};
  if (filter === undefined || countAlias === undefined) {
    throw createOptionError('$apply', $apply);
  }
  return { filter: parseFilter(filter), groupBy, countAlias };
}
