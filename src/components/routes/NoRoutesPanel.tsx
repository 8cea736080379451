import Pencil from 'lucide-react-native/icons/pencil';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Panel } from '../common/Panel';

interface NoRoutesPanelProps {
  hasPassages: boolean;
  onPlanRoute: () => void;
  onEditMap: () => void;
}

export function NoRoutesPanel({
  hasPassages,
  onPlanRoute,
  onEditMap,
}: NoRoutesPanelProps): ReactElement {
  return (
    <Panel style={styles.panel}>
      <AppText variant="title" role="heading">
        {hasPassages ? 'No routes yet' : 'No passages yet'}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {hasPassages
          ? 'Pick a start and an end to see the way, the time and the hazards.'
          : 'Trace the stations and passages on the survey, then plan a route.'}
      </AppText>
      {hasPassages ? (
        <Button label="Plan Route" icon={RouteIcon} onPress={onPlanRoute} />
      ) : (
        <Button label="Trace the survey" icon={Pencil} onPress={onEditMap} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, paddingTop: SPACING.md },
  message: { marginBottom: SPACING.sm },
});
