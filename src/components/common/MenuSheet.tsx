import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  /** Responsible for closing or replacing the sheet. */
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    // The footer keeps the last item away from where a confirmation's button appears, so that a
    // double press cannot confirm a deletion.
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
    >
      <View>
        {items.map(({ label, description, icon, isDestructive, onPress }) => {
          const color = isDestructive ? 'dangerText' : 'text';
          return (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              titleColor={color}
              leading={<Icon icon={icon} color={color} />}
              onPress={onPress}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
