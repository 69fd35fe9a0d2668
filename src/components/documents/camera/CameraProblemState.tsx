import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ScrollBody } from '../../ui';
import type { CameraProblem } from './useCameraStatus';

const APPEARANCE_BY_PROBLEM = {
  undetermined: { icon: 'camera-outline', tone: 'primary' },
  denied: { icon: 'camera-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

interface CameraProblemStateProps {
  problem: CameraProblem;
  onResolve(): void;
  onUseFiles(): void;
}

export const CameraProblemState = ({
  problem,
  onResolve,
  onUseFiles,
}: CameraProblemStateProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <ScrollBody>
      <EmptyState
        {...APPEARANCE_BY_PROBLEM[problem]}
        title={t(`documents.camera.${problem}.title`)}
        message={t(`documents.camera.${problem}.message`)}
      />
      <Button
        label={t(`documents.camera.${problem}.action`)}
        onPress={onResolve}
      />
      <Button
        variant="link"
        label={t('documents.camera.useFiles')}
        onPress={onUseFiles}
      />
    </ScrollBody>
  );
};
