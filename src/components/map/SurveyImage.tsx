import { useIsFocused } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { SurveyLayout } from './viewTransforms';

const REDUCTION_FACTOR = 2;

const IMAGE_PROPS = {
  resizeMode: 'stretch',
  fadeDuration: 0,
  accessibilityIgnoresInvertColors: true,
} as const;

interface SurveyImageProps {
  /** Relative to the documents directory. */
  imageUri: string;
  layout: SurveyLayout;
  /** In dp per image pixel. */
  scale: number;
  onError?: (imageUri: string) => void;
}

/**
 * The survey, decoded at full size and at half size. The half-size image shows when the map is
 * zoomed out, because filtering a larger one skips pixels and breaks up thin lines. It also stands
 * in on a covered screen, because a full-size decode holds up to 64 MB.
 */
export const SurveyImage = memo(function DecodedSurvey({
  imageUri,
  layout: { width, height, pixelRatio },
  scale,
  onError,
}: SurveyImageProps): ReactElement {
  const source = { uri: useServices().fileStore.resolveUri(imageUri) };
  const isFocused = useIsFocused();
  const [isFullSizeLoaded, setIsFullSizeLoaded] = useState(false);
  if (isFullSizeLoaded && !isFocused) {
    setIsFullSizeLoaded(false);
  }
  const isFullSizeShown = isFullSizeLoaded && scale * pixelRatio >= 1 / REDUCTION_FACTOR;
  const reducedSize = { width: width / REDUCTION_FACTOR, height: height / REDUCTION_FACTOR };
  // A transform scales about the centre.
  const reducedPosition = {
    left: (width - reducedSize.width) / 2,
    top: (height - reducedSize.height) / 2,
  };
  return (
    <>
      <Image
        {...IMAGE_PROPS}
        testID="map-reduced-image"
        source={source}
        resizeMethod="resize"
        style={[styles.reduced, reducedSize, reducedPosition, isFullSizeShown && styles.hidden]}
        onError={() => onError?.(imageUri)}
      />
      {isFocused && (
        <Image
          {...IMAGE_PROPS}
          testID="map-full-size-image"
          source={source}
          resizeMethod="none"
          style={[{ width, height }, !isFullSizeShown && styles.hidden]}
          onLoad={() => setIsFullSizeLoaded(true)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  reduced: { position: 'absolute', transform: [{ scale: REDUCTION_FACTOR }] },
  hidden: { opacity: 0 },
});
