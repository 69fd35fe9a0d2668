import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useServices } from '../../../context/RuntimeContext';
import { useTheme } from '../../../context/ThemeContext';
import { isImage } from '../../../sync/files/fileNames';
import { radius, spacing } from '../../../theme';
import { Chip, Icon, Text, Touchable } from '../../ui';
import type { LocalFile } from '../caseFiles';
import { useFileViewer } from '../useFileViewer';

/** Leaves the first file rows visible below the pager. */
const WINDOW_HEIGHT_RATIO = 0.215;

interface FilePagerProps {
  files: LocalFile[];
}

/** Previews one file at a time. A swipe shows the next, and a tap opens the system viewer. */
export const FilePager = ({ files }: FilePagerProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fileStore = useServices().files;
  const viewFile = useFileViewer();
  const [width, setWidth] = useState(0);
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;

  const renderPage = (file: LocalFile, index: number): ReactElement => (
    <Touchable
      aria-label={t('documents.upload.preview', { fileName: file.fileName })}
      style={[styles.page, { width, height }]}
      onPress={() => viewFile(file)}
    >
      {isImage(file) ? (
        <Image
          resizeMethod="resize"
          source={{ uri: fileStore.getUri(file.path) }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={styles.document}>
          <Icon name="document-text-outline" size={44} color="textSecondary" />
          <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
            {file.fileName}
          </Text>
          <Text variant="caption" weight="semibold" color="primary">
            {t('documents.upload.openPdf')}
          </Text>
        </View>
      )}
      {files.length > 1 && (
        <View style={styles.position}>
          <Chip
            label={t('documents.upload.position', {
              position: index + 1,
              total: files.length,
            })}
          />
        </View>
      )}
    </Touchable>
  );

  return (
    <View
      style={[styles.frame, { height, backgroundColor: colors.surfaceMuted }]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <FlatList
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={files}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_files, index) => ({
            index,
            length: width,
            offset: width * index,
          })}
          renderItem={({ item, index }) => renderPage(item, index)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: 'hidden' },
  page: { justifyContent: 'center' },
  document: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  position: { position: 'absolute', bottom: spacing.sm, end: spacing.sm },
});
