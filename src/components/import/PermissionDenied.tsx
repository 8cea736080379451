import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { Button } from '../common/Button';
import { MessageState } from '../common/MessageState';
import { PROBLEM_TEXTS } from './problemTexts';

const ICONS = { libraryDenied: ImageOff, cameraDenied: CameraOff };

interface PermissionDeniedProps {
  problem: keyof typeof ICONS;
  onDismiss: () => void;
}

export function PermissionDenied({ problem, onDismiss }: PermissionDeniedProps): ReactElement {
  const { system } = useServices();
  const { message, detail } = PROBLEM_TEXTS[problem];
  return (
    <MessageState icon={ICONS[problem]} title={message} message={detail}>
      <Button label="Open settings" onPress={() => system.openAppSettings()} />
      <Button label="Choose again" variant="text" onPress={onDismiss} />
    </MessageState>
  );
}
