import { useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import type { ViewfinderProps } from '../media';
import { convertPathToUri } from './files/fileUris';

export const Viewfinder = ({
  ref,
  isActive,
  onError,
}: ViewfinderProps): ReactElement => {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto(flashMode) {
        const photo = await photoOutput.capturePhotoToFile({ flashMode }, {});
        return convertPathToUri(photo.filePath);
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      onError={onError}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      // The whole frame is visible, so the preview matches the photo.
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
};
