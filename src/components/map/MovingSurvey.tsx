import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { MapTransform } from '../../lib/map/types';
import { MAP_COLORS } from '../../styles/mapColors';
import { getSurveyTransform, type SurveyLayout } from './viewTransforms';

interface MovingSurveyProps {
  layout: SurveyLayout;
  transform: SharedValue<MapTransform>;
  children: ReactNode;
  testID?: string;
}

/** A white sheet of the survey's size that follows `transform` on the UI thread. */
export function MovingSurvey({
  layout,
  transform,
  children,
  testID,
}: MovingSurveyProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: getSurveyTransform(layout, transform.get()),
  }));
  const { width, height } = layout;
  return (
    <Animated.View testID={testID} style={[styles.survey, { width, height }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  survey: { position: 'absolute', left: 0, top: 0, backgroundColor: MAP_COLORS.paper },
});
