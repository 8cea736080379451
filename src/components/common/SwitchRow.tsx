import type { ReactElement } from 'react';
import { ListRow } from './ListRow';
import { SwitchTrack } from './SwitchTrack';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target, because the platform's switch is too small for a glove. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={description}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack value={value} />}
    />
  );
}
