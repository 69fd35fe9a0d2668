import type { TFunction } from 'i18next';

/** "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[], t: TFunction): string {
  const leadingItems = items.slice(0, -1).join(', ');
  const lastItem = items.at(-1) ?? '';
  return leadingItems ? t('common.list', { leadingItems, lastItem }) : lastItem;
}
