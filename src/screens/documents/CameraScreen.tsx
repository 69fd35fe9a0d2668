import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { CameraProblemState } from '../../components/documents/camera/CameraProblemState';
import { FlashButton } from '../../components/documents/camera/FlashButton';
import { LiveView } from '../../components/documents/camera/LiveView';
import { PhotoStrip } from '../../components/documents/camera/PhotoStrip';
import { ShutterBar } from '../../components/documents/camera/ShutterBar';
import { useCameraStatus } from '../../components/documents/camera/useCameraStatus';
import { useShutter } from '../../components/documents/camera/useShutter';
import { findPhotoCategory } from '../../components/documents/caseFiles';
import { ImportFailures } from '../../components/documents/ImportFailures';
import { useUnsubmittedFiles } from '../../components/documents/useUnsubmittedFiles';
import { IconButton, Screen, StackHeader } from '../../components/ui';
import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import { useCase } from '../../hooks/useCase';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useStageRule } from '../../hooks/useStageRules';
import type { ScreenProps } from '../../navigation/routes';
import type { FlashMode } from '../../services/media';
import { isImage } from '../../sync/files/fileNames';
import { isDraft } from '../../sync/files/uploadBatch';
import { spacing } from '../../theme';

export const CameraScreen = ({
  navigation,
  route,
}: ScreenProps<'Camera'>): ReactElement => {
  const { caseId } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isFocused = useIsFocused();
  const appTheme = useTheme();
  const caseView = useCase(caseId).data;
  const rule = useStageRule(caseView?.stage);
  const { category: initialCategory = findPhotoCategory(rule) } = route.params;
  // Fixed when the screen opens, so that a stage change cannot split the photos between two batches.
  const [category] = useState(initialCategory);
  const [flashMode, setFlashMode] = useState<FlashMode>('off');
  const { status, reportFailure, resolveProblem } = useCameraStatus();
  const shutter = useShutter({ caseId, category });
  const photos = useUnsubmittedFiles(caseId).filter(
    file => file.category === category && (!isDraft(file) || isImage(file)),
  );
  const hasProblem = status !== 'granted' && status !== 'checking';

  function openUpload(): void {
    if (navigation.getState().routes.at(-2)?.name === 'Upload') {
      closeScreen();
    } else if (navigation.isFocused()) {
      navigation.replace('Upload', { caseId, category });
    }
  }

  return (
    <ThemeProvider appearance="dark">
      {/* A notice can open a case above this screen, which stays mounted. */}
      {!isFocused && !appTheme.isDark && <StatusBar barStyle="dark-content" />}
      <Screen>
        <StackHeader
          title={category ?? t('documents.camera.title')}
          subtitle={
            caseView ? `${caseView.reference} · ${caseView.title}` : undefined
          }
          start={
            <IconButton
              icon="close"
              color="text"
              size={26}
              label={t('documents.camera.close')}
              onPress={closeScreen}
            />
          }
          end={
            !hasProblem && (
              <FlashButton mode={flashMode} onChange={setFlashMode} />
            )
          }
        />
        <View style={styles.body}>
          {status === 'granted' && (
            <LiveView
              ref={shutter.viewfinderRef}
              pressCount={shutter.pressCount}
              onError={reportFailure}
            />
          )}
          {hasProblem && (
            <CameraProblemState
              problem={status}
              onResolve={resolveProblem}
              onUseFiles={openUpload}
            />
          )}
          <View style={styles.failures}>
            <ImportFailures caseId={caseId} />
          </View>
        </View>
        {(!hasProblem || photos.length > 0) && (
          <>
            <PhotoStrip photos={photos} />
            <ShutterBar
              photoCount={photos.length}
              isShutterDisabled={status !== 'granted'}
              onShutter={() => shutter.takePhoto(flashMode)}
              onDone={openUpload}
            />
          </>
        )}
      </Screen>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1, marginTop: spacing.xs },
  failures: {
    position: 'absolute',
    top: spacing.md,
    start: spacing.lg,
    end: spacing.lg,
    gap: spacing.sm,
  },
});
