import { useEffect, useState } from 'react';
import { useRuntime } from '../../../context/RuntimeContext';
import type { PermissionStatus } from '../../../services/permissions';

export type CameraProblem = 'undetermined' | 'denied' | 'failed';

interface CameraStatus {
  status: 'checking' | 'granted' | CameraProblem;
  reportFailure(error: unknown): void;
  /** Takes the step that can end the current problem. */
  resolveProblem(): void;
}

export function useCameraStatus(): CameraStatus {
  const { reportError, services } = useRuntime();
  const { camera, lifecycle, system } = services;
  const [permission, setPermission] = useState<PermissionStatus | 'checking'>(
    'checking',
  );
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    camera
      .getPermission()
      .then(status => {
        setPermission(status);
        return status === 'undetermined' ? camera.requestPermission() : status;
      })
      .then(setPermission, reportError);

    // The user may have changed the permission, or closed the app that held the camera.
    return lifecycle.onChange(isForeground => {
      if (isForeground) {
        setHasFailed(false);
        camera.getPermission().then(setPermission, reportError);
      }
    });
  }, [camera, lifecycle, reportError]);

  return {
    status: permission === 'granted' && hasFailed ? 'failed' : permission,

    reportFailure(error) {
      reportError(error);
      setHasFailed(true);
    },

    resolveProblem() {
      setHasFailed(false);
      if (permission === 'undetermined') {
        camera.requestPermission().then(setPermission, reportError);
      } else if (permission === 'denied') {
        system.openAppSettings().catch(reportError);
      }
    },
  };
}
