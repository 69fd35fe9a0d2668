import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, SectionList, type SectionListProps } from 'react-native';
import type { Case } from '../../../types/api';
import { SectionHeader } from '../../ui';
import { CaseCard } from './CaseCard';
import type { CaseFilters } from './caseFilters';
import type { CaseSection } from './caseIndex';

interface CaseSectionListProps extends SectionListProps<Case, CaseSection> {
  /** A change scrolls the list to its top. */
  filters: CaseFilters;
  now: number;
  onPressCase(caseItem: Case): void;
}

export const CaseSectionList = ({
  filters,
  now,
  onPressCase,
  ...listProps
}: CaseSectionListProps): ReactElement => {
  const { t } = useTranslation();
  const listRef = useRef<SectionList<Case, CaseSection>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [filters]);

  const renderCase = useCallback(
    ({ item }: { item: Case }) => (
      <CaseCard caseItem={item} now={now} onPress={onPressCase} />
    ),
    [now, onPressCase],
  );

  return (
    <SectionList
      ref={listRef}
      renderItem={renderCase}
      renderSectionHeader={({ section }) => (
        <SectionHeader
          title={t('caseList.sections.title', {
            name: t(`caseList.sections.${section.key}`),
            total: section.totalCount,
          })}
        />
      )}
      stickySectionHeadersEnabled={false}
      onScrollBeginDrag={Keyboard.dismiss}
      // Few mounted cards keep a search keystroke cheap.
      windowSize={7}
      {...listProps}
    />
  );
};
