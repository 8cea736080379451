import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import { createShakeDetector, type AccelerationSample } from '../lib/sensors';

interface ShakeOptions {
  /** The accelerometer runs only while this is true. */
  isEnabled: boolean;
  onShake: () => void;
  onSample?: (sample: AccelerationSample) => void;
}

/** Detects shakes at the threshold in the settings. The lockout outlasts a change of `isEnabled`. */
export function useShake({ isEnabled, onShake, onSample }: ShakeOptions): {
  isUnavailable: boolean;
} {
  const { motionSensors } = useServices();
  const { shakeThresholdG } = useSettings().settings;
  const [isUnavailable, setIsUnavailable] = useState(false);
  const detector = useMemo(() => createShakeDetector(shakeThresholdG), [shakeThresholdG]);

  const handleSample = useEffectEvent((sample: AccelerationSample) => {
    onSample?.(sample);
    if (detector.detectShake(sample.accelerationG, sample.timestampMs)) {
      onShake();
    }
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return motionSensors.subscribeToAcceleration({
      onSample: sample => handleSample(sample),
      onUnavailable: () => setIsUnavailable(true),
    });
  }, [isEnabled, motionSensors]);

  return { isUnavailable };
}
