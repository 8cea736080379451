import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function CalibrationCard(): ReactElement {
  return (
    <Card title="Calibrate the compass" icon={InfinityIcon}>
      <AppText variant="caption" color="textSecondary">
        Move the phone in a figure of eight, away from your lamp, batteries and metal gear.
      </AppText>
    </Card>
  );
}
