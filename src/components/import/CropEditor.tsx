import type { ReactElement } from 'react';
import { Image, View, type ViewStyle } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { dragCrop, type Crop, type Framing } from '../../lib/import/framing';
import { fitRect, rotateSize, type Rect } from '../../lib/import/sizes';
import type { ImageFile } from '../../services/images';
import { RADII, TOUCH_TARGET } from '../../styles/theme';
import { CropHandleView } from './CropHandleView';

const HANDLE_SIZE = TOUCH_TARGET.regular;
/** Keeps the handles inside the editor, and clear of Android's back gesture. */
const PADDING = 28;
/** How far a screen reader's increment moves a corner, as a fraction of the image. */
const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const CORNERS = [
  { handle: 'topLeft', label: 'Top left corner', xEdge: 'left', yEdge: 'top' },
  { handle: 'topRight', label: 'Top right corner', xEdge: 'right', yEdge: 'top' },
  { handle: 'bottomLeft', label: 'Bottom left corner', xEdge: 'left', yEdge: 'bottom' },
  { handle: 'bottomRight', label: 'Bottom right corner', xEdge: 'right', yEdge: 'bottom' },
] as const;

const OUTWARD_SIGNS = { left: -1, top: -1, right: 1, bottom: 1 };

/** Positions a view over `crop` of the image that lies at `imageRect`. */
function getCropStyle(imageRect: Rect, { left, top, right, bottom }: Crop): ViewStyle {
  return {
    position: 'absolute',
    left: imageRect.x + left * imageRect.width,
    top: imageRect.y + top * imageRect.height,
    width: (right - left) * imageRect.width,
    height: (bottom - top) * imageRect.height,
  };
}

/** Returns the four strips of the image that lie outside `crop`. */
function getExcludedStrips({ left, top, right, bottom }: Crop): Crop[] {
  return [
    { left: 0, top: 0, right: 1, bottom: top },
    { left: 0, top: bottom, right: 1, bottom: 1 },
    { left: 0, top, right: left, bottom },
    { left: right, top, right: 1, bottom },
  ];
}

interface CropEditorProps {
  preview: ImageFile;
  framing: Framing;
  onCropChange: (crop: Crop) => void;
}

export function CropEditor({ preview, framing, onCropChange }: CropEditorProps): ReactElement {
  const styles = useStyles();
  const [editorSize, handleLayout] = useLayoutSize({ width: 0, height: 0 });
  const { crop, rotationDeg } = framing;
  const imageRect = fitRect(rotateSize(preview, rotationDeg), editorSize, PADDING);
  const handleProps = { crop, imageSize: imageRect, onChange: onCropChange };

  return (
    <View testID="crop-editor" style={styles.editor} onLayout={handleLayout}>
      {imageRect.width > 0 && (
        <>
          <Image
            accessible
            aria-label="Survey preview"
            source={{ uri: preview.uri }}
            style={[
              styles.image,
              rotateSize(imageRect, rotationDeg),
              { transform: [{ rotate: `${rotationDeg}deg` }] },
            ]}
          />
          {getExcludedStrips(crop).map((strip, index) => (
            <View key={index} style={[styles.excluded, getCropStyle(imageRect, strip)]} />
          ))}
          <CropHandleView
            handle="area"
            {...handleProps}
            style={[styles.frame, getCropStyle(imageRect, crop)]}
          />
          {CORNERS.map(({ handle, label, xEdge, yEdge }) => (
            <CropHandleView
              key={handle}
              handle={handle}
              {...handleProps}
              accessible
              role="slider"
              aria-label={label}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) => {
                const step = ACCESSIBILITY_STEP * (nativeEvent.actionName === 'increment' ? 1 : -1);
                const offset = { x: step * OUTWARD_SIGNS[xEdge], y: step * OUTWARD_SIGNS[yEdge] };
                onCropChange(dragCrop(crop, handle, offset));
              }}
              style={[
                styles.handle,
                {
                  left: imageRect.x + crop[xEdge] * imageRect.width - HANDLE_SIZE / 2,
                  top: imageRect.y + crop[yEdge] * imageRect.height - HANDLE_SIZE / 2,
                },
              ]}
            >
              <View style={styles.knob} />
            </CropHandleView>
          ))}
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  editor: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute', backgroundColor: 'white' },
  excluded: { backgroundColor: colors.scrim },
  frame: { borderWidth: borderWidth + 1, borderColor: colors.accentText },
  handle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
  },
  knob: {
    width: 22,
    height: 22,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
