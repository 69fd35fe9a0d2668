import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTeam } from '../../hooks/useTeam';
import { spacing } from '../../theme';
import type { TeamMember } from '../../types/api';
import {
  getSearchTerms,
  matchesSearchTerms,
  normalizeSearchText,
} from '../../utils/searchText';
import {
  BottomSheet,
  DividedList,
  ErrorState,
  SearchField,
  SkeletonGroup,
  Text,
} from '../ui';
import { MemberOption } from './MemberOption';
import { MemberSkeleton } from './MemberSkeleton';

interface MemberPickerSheetProps extends Omit<
  ComponentProps<typeof BottomSheet>,
  'toolbar' | 'children'
> {
  selectedId: string | undefined;
  /** This member is marked and cannot be selected. */
  currentOwnerId?: string | null;
  /** Replaces the default order, least loaded first. */
  compareMembers?(first: TeamMember, second: TeamMember): number;
  onSelect(member: TeamMember): void;
}

export const MemberPickerSheet = ({
  selectedId,
  currentOwnerId,
  compareMembers,
  onSelect,
  ...sheetProps
}: MemberPickerSheetProps): ReactElement => {
  const { t } = useTranslation();
  const team = useTeam();
  const [search, setSearch] = useState('');
  const terms = getSearchTerms(search);
  const members = team.data?.filter(({ displayName }) =>
    matchesSearchTerms(normalizeSearchText(displayName), terms),
  );
  if (compareMembers) {
    members?.sort(compareMembers);
  }

  return (
    <BottomSheet
      {...sheetProps}
      toolbar={
        <SearchField
          placeholder={t('team.members.search')}
          value={search}
          onChangeText={setSearch}
        />
      }
    >
      <View style={styles.body}>
        {team.status === 'loading' && (
          <SkeletonGroup>
            <MemberSkeleton />
          </SkeletonGroup>
        )}
        {(team.status === 'error' || team.status === 'offline') && (
          <ErrorState
            title={t('team.members.loadError')}
            isOffline={team.status === 'offline'}
            isRetrying={team.isFetching}
            onRetry={team.refetch}
          />
        )}
        {members?.length === 0 && (
          <Text color="textMuted" isCentered style={styles.noMatches}>
            {t('team.members.noMatches')}
          </Text>
        )}
        <DividedList role="radiogroup">
          {members?.map(member => (
            <MemberOption
              key={member.id}
              member={member}
              isSelected={member.id === selectedId}
              isCurrentOwner={member.id === currentOwnerId}
              onPress={() => onSelect(member)}
            />
          ))}
        </DividedList>
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  // About the space above a keyboard, so the search field stays still as the results narrow.
  body: { minHeight: 248 },
  noMatches: { paddingVertical: spacing.xxl },
});
