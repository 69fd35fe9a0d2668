import {
  useEffect,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import type { ViewfinderProps } from '../../../src/services/media';
import { renderCameraScene } from './cameraScene';

export const SceneViewfinder = ({
  ref,
  isActive,
}: ViewfinderProps): ReactElement => {
  const [sceneUri, setSceneUri] = useState<string>();
  useImperativeHandle(ref, () => ({ capturePhoto: renderCameraScene }), []);
  useEffect(() => {
    renderCameraScene().then(setSceneUri);
  }, []);

  return (
    <div className="viewfinder">
      {isActive && sceneUri && <img src={sceneUri} alt="" />}
    </div>
  );
};
