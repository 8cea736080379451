import { useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { dragCrop, type Crop, type CropHandle } from '../../lib/import/framing';
import type { Size } from '../../lib/map/types';

interface CropHandleViewProps extends ViewProps {
  handle: CropHandle;
  crop: Crop;
  /** The image's size on screen, in dp. */
  imageSize: Size;
  onChange: (crop: Crop) => void;
}

/** A view that moves one handle of the crop when dragged. */
export function CropHandleView({
  handle,
  crop,
  imageSize,
  onChange,
  ...viewProps
}: CropHandleViewProps): ReactElement {
  const startCrop = useRef(crop);
  const pan = Gesture.Pan()
    .withTestId(`crop-${handle}`)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => {
      startCrop.current = crop;
    })
    .onUpdate(({ translationX, translationY }) => {
      const offset = { x: translationX / imageSize.width, y: translationY / imageSize.height };
      onChange(dragCrop(startCrop.current, handle, offset));
    });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
