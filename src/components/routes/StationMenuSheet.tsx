import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinMinus from 'lucide-react-native/icons/map-pin-minus';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';

import { getNodeName } from '../../lib/cave/names';
import type { CaveNode } from '../../lib/cave/types';
import { getNewViaSlot, removeVia, setStop, type RouteDraft } from '../../lib/routing/routeDraft';
import { MenuSheet, type MenuItem } from '../common/MenuSheet';

interface StationMenuSheetProps {
  node: CaveNode;
  draft: RouteDraft;
  onChange: (draft: RouteDraft) => void;
  onClose: () => void;
}

/** Asks what a tapped station is for, once the route has both its ends. */
export function StationMenuSheet({
  node,
  draft,
  onChange,
  onClose,
}: StationMenuSheetProps): ReactElement {
  const viaIndex = draft.viaNodeIds.indexOf(node.id);
  const items: MenuItem[] = [
    viaIndex === -1
      ? {
          label: 'Go via here',
          icon: MapPinPlus,
          onPress: () => onChange(setStop(draft, getNewViaSlot(draft), node.id)),
        }
      : {
          label: 'Remove this via point',
          icon: MapPinMinus,
          onPress: () => onChange(removeVia(draft, viaIndex)),
        },
    {
      label: 'Start here',
      icon: MapPin,
      onPress: () => onChange(setStop(draft, { role: 'start' }, node.id)),
    },
    {
      label: 'End here',
      icon: Flag,
      onPress: () => onChange(setStop(draft, { role: 'end' }, node.id)),
    },
  ];
  return <MenuSheet title={getNodeName(node)} items={items} onClose={onClose} />;
}
