import { useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { CameraService, CameraViewProps } from '../../src/services/camera';
import { createCanvasContext, encodeCanvas } from '../canvas';
import { drawSurvey } from '../sample/drawSurvey';
import { createSampleCaveMap } from '../sample/sampleCave';
import type { Simulator } from '../simulator/Simulator';
import { readBlob, type BrowserFileStore } from './fileStore';

/** Draws what the simulated camera points at: a printed survey, slightly askew on a table. */
function drawScene(): Promise<Blob> {
  const sheet = drawSurvey(createSampleCaveMap({ name: 'Otter Sink' }));
  const context = createCanvasContext(2250, 3000, '#5B4636');
  context.translate(context.canvas.width / 2, context.canvas.height / 2);
  context.rotate(-0.02);
  context.drawImage(sheet, -sheet.width / 2, -sheet.height / 2);
  return encodeCanvas(context.canvas, 'jpeg');
}

export function createCameraService(simulator: Simulator, files: BrowserFileStore): CameraService {
  let sceneUri = '';

  function CameraView({ ref, onReady }: CameraViewProps): ReactElement {
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => ({
        uri: files.writeTemporaryFile(await readBlob(sceneUri)),
        name: null,
      }),
    }));
    return (
      <Image
        source={{ uri: sceneUri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
        onLoad={onReady}
      />
    );
  }

  return {
    async requestPermission() {
      if (simulator.getState().isPermissionDenied) {
        return 'denied';
      }
      sceneUri ||= URL.createObjectURL(await drawScene());
      return 'granted';
    },
    CameraView,
  };
}
