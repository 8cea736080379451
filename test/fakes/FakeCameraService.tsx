import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { CameraService, CameraViewProps } from '../../src/services/camera';
import type { FakeFile, FakeImageService } from './FakeImageService';

export class FakeCameraService implements CameraService {
  permission: 'granted' | 'denied' = 'granted';
  hasCamera = true;
  photo: FakeFile = { format: 'jpeg', width: 3024, height: 4032 };
  readonly CameraView: CameraService['CameraView'];

  constructor(images: FakeImageService) {
    const hasCamera = () => this.hasCamera;
    const capturePhoto = async () => ({
      uri: images.writeTemporaryFile(this.photo).uri,
      name: null,
    });

    function FakeCameraView({ ref, isActive, onReady, onError }: CameraViewProps) {
      useImperativeHandle(ref, () => ({ capturePhoto }));
      useEffect(() => (hasCamera() ? onReady() : onError()), [onReady, onError]);
      return <View testID={isActive ? 'active-camera' : 'inactive-camera'} />;
    }
    this.CameraView = FakeCameraView;
  }

  async requestPermission() {
    return this.permission;
  }
}
