import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useServices } from '../context/ServicesContext';
import { createHeadingTracker, type CompassReading } from '../lib/compass/headingTracker';
import { useIsInForeground } from './useIsInForeground';

const STALENESS_CHECK_INTERVAL_MS = 250;

export type CompassStatus = CompassReading['status'] | 'unavailable';

export interface Compass {
  status: CompassStatus;
  /** Meaningful only while `status` is `ready` or `interference`. Updates cause no render. */
  headingDeg: SharedValue<number>;
}

/** Runs the sensors while `isEnabled`, the screen is focused and the app is in the foreground. */
export function useCompass(isEnabled = true): Compass {
  const { motionSensors } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const headingDeg = useSharedValue(0);
  const [readingStatus, setReadingStatus] = useState<CompassReading['status']>('noReading');
  const [isUnavailable, setIsUnavailable] = useState(false);
  const isRunning = isEnabled && isFocused && isInForeground && !isUnavailable;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const tracker = createHeadingTracker();
    let publishedStatus: CompassReading['status'] = 'noReading';

    function publishReading(): void {
      const reading = tracker.getReading(Date.now());
      if (reading.status !== 'noReading') {
        headingDeg.set(reading.headingDeg);
      }
      // React can render once more before it discards an update to the same value.
      if (reading.status !== publishedStatus) {
        publishedStatus = reading.status;
        setReadingStatus(reading.status);
      }
    }

    const onUnavailable = (): void => setIsUnavailable(true);
    const unsubscribeFromAcceleration = motionSensors.subscribeToAcceleration({
      onSample: sample => tracker.addAcceleration(sample.accelerationG, Date.now()),
      onUnavailable,
    });
    const unsubscribeFromMagneticField = motionSensors.subscribeToMagneticField({
      onSample: sample => {
        tracker.addMagneticField(sample, Date.now());
        publishReading();
      },
      onUnavailable,
    });
    const intervalId = setInterval(publishReading, STALENESS_CHECK_INTERVAL_MS);

    return () => {
      clearInterval(intervalId);
      unsubscribeFromAcceleration();
      unsubscribeFromMagneticField();
      setReadingStatus('noReading');
    };
  }, [headingDeg, isRunning, motionSensors]);

  return { status: isUnavailable ? 'unavailable' : readingStatus, headingDeg };
}
