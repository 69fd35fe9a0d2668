import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type ImageStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useUserSession } from '../../context/UserSessionContext';
import type { RelativePath } from '../../services/files';
import { MEMORY_ONLY } from '../../sync/cache/queryPersister';
import { isImage } from '../../sync/files/fileNames';
import { loadThumbnail } from '../../sync/files/thumbnails';
import { IconTile } from '../ui';

const THUMBNAIL_SIZES = { small: 38, regular: 48, large: 52 };

type ThumbnailSize = keyof typeof THUMBNAIL_SIZES;

function useTileStyle(size: ThumbnailSize): ImageStyle {
  const { colors } = useTheme();
  return {
    width: THUMBNAIL_SIZES[size],
    height: THUMBNAIL_SIZES[size],
    borderRadius: 10,
    backgroundColor: colors.surfaceMuted,
  };
}

interface FileThumbnailProps {
  /** `path` is null if the file is not on the phone. */
  file: { mimeType: string; path: RelativePath | null };
  size: ThumbnailSize;
}

export const FileThumbnail = ({
  file,
  size,
}: FileThumbnailProps): ReactElement => {
  const { path } = file;
  const session = useUserSession();
  const tileStyle = useTileStyle(size);
  const { data: uri, isLoading } = useQuery({
    queryKey: ['thumbnail', path],
    meta: MEMORY_ONLY,
    enabled: isImage(file) && path !== null,
    placeholderData: previousUri => previousUri,
    // An acknowledgement can move the file while it is read; its new path starts a new query.
    queryFn: () => path && loadThumbnail(session, path).catch(() => null),
  });

  if (uri) {
    return (
      <Image
        aria-hidden
        testID="thumbnail"
        source={{ uri }}
        style={tileStyle}
      />
    );
  }
  if (isLoading) {
    return <View style={tileStyle} />;
  }
  return isImage(file) ? (
    <IconTile
      icon="image-outline"
      tone="stageInspection"
      size={THUMBNAIL_SIZES[size]}
    />
  ) : (
    <IconTile
      icon="document-text-outline"
      tone="neutral"
      size={THUMBNAIL_SIZES[size]}
    />
  );
};

export const PendingThumbnail = ({
  size,
}: Pick<FileThumbnailProps, 'size'>): ReactElement => {
  const { colors } = useTheme();
  const tileStyle = useTileStyle(size);

  return (
    <View style={[tileStyle, styles.pending]}>
      <ActivityIndicator aria-hidden color={colors.textMuted} />
    </View>
  );
};

const styles = StyleSheet.create({
  pending: { alignItems: 'center', justifyContent: 'center' },
});
