import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { isImage } from '../../sync/files/fileNames';
import { radius, spacing } from '../../theme';
import { formatByteSize } from '../../utils/formatNumber';
import type { UploadItem } from '../documents/caseFiles';
import { formatFileType } from '../documents/fileText';
import { Text } from '../ui';

interface UploadSummaryProps {
  item: UploadItem;
}

export const UploadSummary = ({ item }: UploadSummaryProps): ReactElement => {
  const { files } = useServices();
  const { colors } = useTheme();
  const { category, mimeType, sizeBytes } = item.payload;

  return (
    <>
      <View accessible style={styles.details}>
        <Text weight="semibold">{category}</Text>
        <Text variant="subhead" color="textMuted">
          {formatFileType(mimeType)} · {formatByteSize(sizeBytes)}
        </Text>
      </View>
      {isImage(item.payload) && item.lastError !== 'file_missing' && (
        <Image
          aria-hidden
          source={{ uri: files.getUri(item.localFilePath) }}
          style={[styles.photo, { backgroundColor: colors.surfaceMuted }]}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  photo: { height: 168, marginTop: spacing.xs, borderRadius: radius.chip },
});
