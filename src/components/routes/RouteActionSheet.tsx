import Pencil from 'lucide-react-native/icons/pencil';
import RouteIcon from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import type { CaveMapEdit } from '../../lib/cave/editHistory';
import type { Route } from '../../lib/cave/types';
import { deleteRoute, renameRoute } from '../../lib/routing/routeEdits';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { MenuSheet } from '../common/MenuSheet';
import { NameSheet } from '../common/NameSheet';

interface RouteActionSheetProps {
  route: Route;
  onEdit: (edit: CaveMapEdit) => void;
  onReplan: (route: Route) => void;
  onClose: () => void;
}

/** A route's menu, and the rename and delete steps that follow from it. */
export function RouteActionSheet({
  route,
  onEdit,
  onReplan,
  onClose,
}: RouteActionSheetProps): ReactElement {
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  function editAndClose(edit: CaveMapEdit): void {
    onEdit(edit);
    onClose();
  }

  function replanAndClose(): void {
    onReplan(route);
    onClose();
  }

  switch (step) {
    case 'rename':
      return (
        <NameSheet
          title="Rename route"
          fieldLabel="Route name"
          initialName={route.name}
          submitLabel="Rename"
          onSubmit={name => editAndClose(caveMap => renameRoute(caveMap, route.id, name))}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title={`Delete “${route.name}”?`}
          message="Its stations and passages stay on the map. This can’t be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => editAndClose(caveMap => deleteRoute(caveMap, route.id))}
          onCancel={onClose}
        />
      );
    case 'menu':
      return (
        <MenuSheet
          title={route.name}
          items={[
            {
              label: 'Replan',
              description: 'Review or change it',
              icon: RouteIcon,
              onPress: replanAndClose,
            },
            { label: 'Rename', icon: Pencil, onPress: () => setStep('rename') },
            { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setStep('delete') },
          ]}
          onClose={onClose}
        />
      );
  }
}
