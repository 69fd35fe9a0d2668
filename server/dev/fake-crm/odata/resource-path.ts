import { ODataError } from './errors.ts';
import { GUID_PATTERN } from './filter-tokens.ts';
import { API_PATH } from './messages.ts';

const RESOURCE_PATTERN = new RegExp(
  `^(?<entitySet>\\w+)(?:\\((?<id>${GUID_PATTERN})\\)(?:/(?<property>\\w+))?)?$`,
);

/** Addresses `entitySet`, `entitySet(id)` or `entitySet(id)/property`. */
export interface ResourcePath {
  entitySet: string;
  id?: string;
  property?: string;
}

export function parseResourcePath(path: string): ResourcePath {
  const { entitySet, id, property } = RESOURCE_PATTERN.exec(path)?.groups ?? {};
  if (entitySet === undefined) {
    throw new ODataError('invalidQuery', `Unsupported resource path "${path}"`);
  }
  return { entitySet, id: id?.toLowerCase(), property };
}

export function parseRequestUrl(url: string): {
  path: ResourcePath;
  parameters: URLSearchParams;
} {
  const { pathname, searchParams } = new URL(
    url,
    `http://localhost${API_PATH}`,
  );
  if (!pathname.startsWith(API_PATH)) {
    throw new ODataError(
      'unknownResource',
      `Path "${pathname}" is outside ${API_PATH}`,
    );
  }
  return {
    path: parseResourcePath(pathname.slice(API_PATH.length)),
    parameters: searchParams,
  };
}
