import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { Button } from './Button';

export function EscapeButton({ caveId }: { caveId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Escape"
      variant="escape"
      icon={LogOut}
      onPress={() => navigation.navigate('Escape', { caveId })}
    />
  );
}
