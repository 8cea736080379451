import Camera from 'lucide-react-native/icons/camera';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import type { CameraHandle } from '../../services/camera';
import type { PickedFile } from '../../services/images';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Panel, PANEL_OVERLAP } from '../common/Panel';

interface ViewfinderProps {
  onShutter: (capturePhoto: () => Promise<PickedFile>) => void;
  onError: () => void;
}

export function Viewfinder({ onShutter, onError }: ViewfinderProps): ReactElement {
  const { CameraView } = useServices().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const isInForeground = useIsInForeground();
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const markReady = useCallback(() => setIsReady(true), []);

  function takePhoto(): void {
    const camera = cameraRef.current;
    if (camera) {
      setIsCapturing(true);
      onShutter(() => camera.capturePhoto());
    }
  }

  return (
    <>
      <View style={styles.backdrop}>
        <View style={styles.camera}>
          <CameraView
            ref={cameraRef}
            isActive={isInForeground}
            onReady={markReady}
            onError={onError}
          />
        </View>
      </View>
      <Panel>
        <AppText variant="caption" color="textSecondary" align="center">
          Lay the survey flat and hold the phone level above it. A slanted photo distorts lengths
          and bearings.
        </AppText>
        <Button
          label="Take photo"
          icon={Camera}
          isDisabled={!isReady}
          isBusy={isCapturing}
          onPress={takePhoto}
        />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, paddingBottom: PANEL_OVERLAP, backgroundColor: 'black' },
  camera: { flex: 1 },
});
