import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { MapButton } from './MapButton';

/** The map control that opens the Compass screen. */
export function CompassButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <MapButton icon={Compass} label="Compass" onPress={() => navigation.navigate('Compass')} />
  );
}
