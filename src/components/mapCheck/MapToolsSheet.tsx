import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { MenuSheet, type MenuItem } from '../common/MenuSheet';

interface MapToolsSheetProps {
  /** Omit it while the map has no passages to colour. */
  onOpenEscapeView?: () => void;
  onCalibrate: () => void;
  onClose: () => void;
}

export function MapToolsSheet({
  onOpenEscapeView,
  onCalibrate,
  onClose,
}: MapToolsSheetProps): ReactElement {
  function createClosingHandler(action: () => void): () => void {
    return () => {
      action();
      onClose();
    };
  }

  const items: MenuItem[] = [
    {
      label: 'Calibrate',
      description: 'Change the scale or north',
      icon: Ruler,
      onPress: createClosingHandler(onCalibrate),
    },
  ];
  if (onOpenEscapeView) {
    items.unshift({
      label: 'Escape view',
      description: 'Time to an exit, and what a flood cuts off',
      icon: LifeBuoy,
      onPress: createClosingHandler(onOpenEscapeView),
    });
  }
  return <MenuSheet title="Map tools" items={items} onClose={onClose} />;
}
