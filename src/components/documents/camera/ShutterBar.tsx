import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { layout, spacing } from '../../../theme';
import {
  Button,
  Text,
  Touchable,
  useAnnouncement,
  useBottomPadding,
} from '../../ui';

interface ShutterBarProps {
  photoCount: number;
  isShutterDisabled: boolean;
  onShutter(): void;
  onDone(): void;
}

export const ShutterBar = ({
  photoCount,
  isShutterDisabled,
  onShutter,
  onDone,
}: ShutterBarProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const paddingBottom = useBottomPadding() + spacing.lg;
  const countText =
    photoCount > 0
      ? t('documents.camera.photoCount', { count: photoCount })
      : undefined;
  useAnnouncement(countText);
  const shutterColor = isShutterDisabled ? colors.border : colors.text;

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <Text variant="caption" color="textMuted" style={styles.side}>
        {countText}
      </Text>
      <Touchable
        aria-label={t('documents.camera.shutter')}
        disabled={isShutterDisabled}
        style={[styles.shutter, { borderColor: shutterColor }]}
        onPress={() => onShutter()}
      >
        <View style={[styles.shutterCore, { backgroundColor: shutterColor }]} />
      </Touchable>
      <View style={[styles.side, styles.endSide]}>
        {photoCount > 0 && (
          <Button
            size={fontScale > 1 ? 'small' : 'regular'}
            label={t('common.done')}
            onPress={onDone}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  side: { flex: 1 },
  endSide: { alignItems: 'flex-end' },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: layout.pillRadius,
  },
  shutterCore: { flex: 1, borderRadius: layout.pillRadius },
});
