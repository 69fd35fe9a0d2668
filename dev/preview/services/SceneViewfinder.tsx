import {
  useEffect,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import type { ViewfinderProps } from '../../../src/services/media';
import { useObservable } from '../useObservable';
import { renderCameraScene } from './cameraScene';

export const SceneViewfinder = ({
  ref,
  isActive,
  onError,
}: ViewfinderProps): ReactElement => {
  const hasCamera = useObservable(window.previewDevice.hasCamera);
  const [sceneUri, setSceneUri] = useState<string>();
  const [photoIndex, setPhotoIndex] = useState(0);
  useImperativeHandle(ref, () => ({
    capturePhoto() {
      setPhotoIndex(photoIndex + 1);
      return renderCameraScene(photoIndex);
    },
  }));
  useEffect(() => {
    renderCameraScene(photoIndex).then(setSceneUri);
  }, [photoIndex]);
  useEffect(() => {
    if (!hasCamera) {
      onError(new Error('The device has no camera'));
    }
  }, [hasCamera, onError]);

  return (
    <div className="viewfinder">
      {isActive && sceneUri && <img src={sceneUri} alt="" />}
    </div>
  );
};
