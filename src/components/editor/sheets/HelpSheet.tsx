import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../common/AppText';
import { Sheet } from '../../common/Sheet';

const TOPICS = [
  {
    title: 'Stations',
    text: 'Put one at every junction, entrance and landmark. They are your waypoints underground.',
  },
  {
    title: 'Passages',
    text: 'In Add passage, each tap continues the line. Tap the last station again to end it. Follow passage bends the line along the survey for you.',
  },
  {
    title: 'Bends',
    text: 'To shape a line yourself, choose Bend and tap along it. Bends are not waypoints. Tap the last one again to make it a station.',
  },
  {
    title: 'Junctions and crossings',
    text: 'Tap a passage to branch from it. Lines that only cross are not joined.',
  },
  {
    title: 'Corrections',
    text: 'In Edit, choose Move to drag stations and bends. Every change is saved at once and can be undone.',
  },
];

export function HelpSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="How to trace a cave" onClose={onClose}>
      {TOPICS.map(({ title, text }) => (
        <View key={title}>
          <AppText variant="bodyBold">{title}</AppText>
          <AppText color="textSecondary">{text}</AppText>
        </View>
      ))}
    </Sheet>
  );
}
