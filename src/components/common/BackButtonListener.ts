import { useBackButton } from '../../hooks/useBackButton';

/** Consumes Android's Back while it is mounted. */
export function BackButtonListener({ onPress }: { onPress: () => void }): null {
  useBackButton(onPress);
  return null;
}
