import { memo, type ReactElement } from 'react';
import { Image } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { SurveyLayout } from './viewTransforms';

interface SurveyImageProps {
  /** Relative to the documents directory. */
  imageUri: string;
  layout: SurveyLayout;
  onError?: (imageUri: string) => void;
}

export const SurveyImage = memo(function FullResolutionImage({
  imageUri,
  layout,
  onError,
}: SurveyImageProps): ReactElement {
  const { fileStore } = useServices();
  return (
    <Image
      testID="map-survey-image"
      source={{ uri: fileStore.resolveUri(imageUri) }}
      style={{ width: layout.width, height: layout.height }}
      resizeMethod="none"
      resizeMode="stretch"
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      onError={() => onError?.(imageUri)}
    />
  );
});
