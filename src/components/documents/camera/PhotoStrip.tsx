import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { isDraft, type UnsubmittedFile } from '../../../sync/files/uploadBatch';
import { layout, spacing } from '../../../theme';
import type { UploadDraft } from '../../../types/drafts';
import { Touchable, useSheet } from '../../ui';
import { getDraftFile } from '../caseFiles';
import { DraftSheet } from '../DraftSheet';
import { FileThumbnail, PendingThumbnail } from '../FileThumbnail';

interface PhotoStripProps {
  photos: UnsubmittedFile[];
}

export const PhotoStrip = ({ photos }: PhotoStripProps): ReactElement => {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<UnsubmittedFile>>(null);
  const draftSheet = useSheet<UploadDraft>();

  return (
    <>
      <FlatList
        ref={listRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={photos}
        style={styles.strip}
        contentContainerStyle={styles.content}
        onContentSizeChange={width =>
          listRef.current?.scrollToOffset({
            offset: width,
            animated: !isMotionReduced,
          })
        }
        renderItem={({ item }) =>
          isDraft(item) ? (
            <Touchable
              aria-label={t('documents.draft.edit', {
                fileName: item.fileName,
              })}
              onPress={() => draftSheet.open(item)}
            >
              <FileThumbnail file={getDraftFile(item)} size="large" />
            </Touchable>
          ) : (
            <PendingThumbnail size="large" />
          )
        }
      />
      {draftSheet.value && (
        <DraftSheet
          key={draftSheet.key}
          draft={draftSheet.value}
          isVisible={draftSheet.isVisible}
          onClose={draftSheet.close}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // A fixed height keeps the viewfinder still when the first photo arrives.
  strip: { flexGrow: 0, flexShrink: 0, height: 80 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: layout.cardPadding,
  },
});
