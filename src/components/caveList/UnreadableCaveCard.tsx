import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactElement } from 'react';
import type { CaveListEntry } from '../../context/CavesContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { CaveCardFrame } from './CaveCardFrame';

type UnreadableStatus = Exclude<CaveListEntry['status'], 'ready'>;

export const UNREADABLE_CAVE_TEXTS: Record<UnreadableStatus, { title: string; detail: string }> = {
  readFailed: { title: 'Unreadable cave', detail: 'The phone’s storage didn’t answer.' },
  damaged: { title: 'Damaged cave', detail: 'Its saved data can’t be read.' },
  newerVersion: { title: 'Newer cave', detail: 'Update Karstway to open it.' },
};

interface UnreadableCaveCardProps {
  status: UnreadableStatus;
  onOpenMenu: () => void;
}

export function UnreadableCaveCard({ status, onOpenMenu }: UnreadableCaveCardProps): ReactElement {
  const { title, detail } = UNREADABLE_CAVE_TEXTS[status];
  return (
    <CaveCardFrame
      title={title}
      thumbnail={<Icon icon={FileExclamationPoint} color="warningText" size={36} />}
      onPress={onOpenMenu}
      onOpenMenu={onOpenMenu}
    >
      <AppText variant="caption" color="textSecondary">
        {detail} Nothing has been changed.
      </AppText>
    </CaveCardFrame>
  );
}
