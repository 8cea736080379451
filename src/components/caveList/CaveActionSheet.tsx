import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useCaves, type CaveListEntry } from '../../context/CavesContext';
import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { MenuSheet, type MenuItem } from '../common/MenuSheet';
import { NameSheet } from '../common/NameSheet';
import { UNREADABLE_CAVE_TEXTS } from './UnreadableCaveCard';

export function getEntryCaveId(entry: CaveListEntry): string {
  return entry.status === 'ready' ? entry.cave.id : entry.caveId;
}

interface CaveActionSheetProps {
  entry: CaveListEntry;
  onClose: () => void;
}

/** A cave's menu, and the rename and delete steps that follow from it. */
export function CaveActionSheet({ entry, onClose }: CaveActionSheetProps): ReactElement {
  const { renameCave, reloadCave, deleteCave } = useCaves();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete' | 'deleteFailed'>('menu');
  const caveId = getEntryCaveId(entry);
  const name =
    entry.status === 'ready' ? entry.cave.name : UNREADABLE_CAVE_TEXTS[entry.status].title;

  if (step === 'rename') {
    return (
      <NameSheet
        title="Rename cave"
        fieldLabel="Cave name"
        initialName={name}
        submitLabel="Rename"
        onSubmit={newName => {
          renameCave(caveId, newName);
          onClose();
        }}
        onClose={onClose}
      />
    );
  }

  if (step !== 'menu') {
    return (
      <ConfirmSheet
        title={`Delete “${name}”?`}
        message="Its survey image, map and routes will be removed from this phone. This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => deleteCave(caveId).then(onClose, () => setStep('deleteFailed'))}
        onCancel={onClose}
      >
        {step === 'deleteFailed' && (
          <Banner
            tone="danger"
            message="Couldn’t delete the cave"
            detail="Nothing was removed. Try again."
          />
        )}
      </ConfirmSheet>
    );
  }

  const firstItem: MenuItem =
    entry.status === 'ready'
      ? { label: 'Rename', icon: Pencil, onPress: () => setStep('rename') }
      : { label: 'Try again', icon: RotateCw, onPress: () => reloadCave(caveId).then(onClose) };
  const deleteItem: MenuItem = {
    label: 'Delete',
    icon: Trash,
    isDestructive: true,
    onPress: () => setStep('delete'),
  };
  return <MenuSheet title={name} items={[firstItem, deleteItem]} onClose={onClose} />;
}
