import { useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import type { CameraService, CameraViewProps } from '../../services/camera';
import { convertPathToUri } from '../fileUri';

function CameraView({ ref, isActive, onReady, onError }: CameraViewProps): ReactElement {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg', qualityPrioritization: 'quality' });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return { uri: convertPathToUri(filePath), name: null };
    },
  }));

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="contain"
      // A phone held flat above a survey has no reliable device orientation.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onReady}
      onError={onError}
    />
  );
}

export function createCameraService(): CameraService {
  return {
    requestPermission: async () =>
      (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
    CameraView,
  };
}
