import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FlashMode } from '../../../services/media';
import { Icon, Text, Touchable } from '../../ui';

const NEXT_MODE: Record<FlashMode, FlashMode> = {
  off: 'auto',
  auto: 'on',
  on: 'off',
};

interface FlashButtonProps {
  mode: FlashMode;
  onChange(mode: FlashMode): void;
}

export const FlashButton = ({
  mode,
  onChange,
}: FlashButtonProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t(`documents.camera.flash.${mode}`)}
      style={styles.button}
      onPress={() => onChange(NEXT_MODE[mode])}
    >
      <Icon
        name={mode === 'off' ? 'flash-off-outline' : 'flash'}
        size={22}
        color={mode === 'on' ? 'warning' : 'text'}
      />
      {mode === 'auto' && (
        <Text
          aria-hidden
          allowFontScaling={false}
          variant="footnote"
          weight="bold"
          style={styles.mark}
        >
          {t('documents.camera.autoFlashMark')}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  mark: { position: 'absolute', bottom: 6, end: 7 },
});
