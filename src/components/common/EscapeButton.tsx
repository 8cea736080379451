import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { memo, type ReactElement } from 'react';
import { Button } from './Button';

export const EscapeButton = memo(function EscapeButtonContent({
  caveId,
}: {
  caveId: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Escape"
      variant="escape"
      icon={LogOut}
      onPress={() => navigation.navigate('Escape', { caveId })}
    />
  );
});
