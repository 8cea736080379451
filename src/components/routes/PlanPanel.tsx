import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { RoutePlanner } from '../../hooks/useRoutePlanner';
import { describePlan, formatHazardName } from '../../lib/planning/routeTexts';
import { reverseDraft, type StopSlot } from '../../lib/routing/routeDraft';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';
import { ExpandablePanel } from './ExpandablePanel';
import { HazardList } from './HazardList';
import { PlannedStepRow } from './PlannedStepRow';
import { PlanNoticeList } from './PlanNoticeList';
import { RouteOptionChips } from './RouteOptionChips';
import { StopBar, StopList } from './RouteStops';

interface PlanPanelProps {
  planner: RoutePlanner;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onChooseStop: (slot: StopSlot) => void;
  onSave: () => void;
}

export function PlanPanel({
  planner,
  isExpanded,
  onExpandedChange,
  onChooseStop,
  onSave,
}: PlanPanelProps): ReactElement {
  const { paceMPerMin, lengthUnit } = useSettings().settings;
  const { plan, draft, setDraft } = planner;
  const isShortScreen = useIsShortScreen();
  const isCompact = isShortScreen && !isExpanded;
  const foundPlan = plan.status === 'found' ? plan : null;
  const detailedPlan = isExpanded ? foundPlan : null;
  const { title, detail } = describePlan(plan, paceMPerMin, lengthUnit);
  const hazardText = foundPlan?.hazards.map(formatHazardName).join(' · ') ?? '';
  // On a short screen, only the expanded panel lists the via points.
  const hasStops = !detailedPlan || (isShortScreen && draft.viaNodeIds.length > 0);
  const Stops = isCompact ? StopBar : StopList;

  const action =
    isCompact && foundPlan ? (
      <Button label="Save" accessibilityLabel="Save route" size="regular" onPress={onSave} />
    ) : (
      <IconButton
        icon={ArrowUpDown}
        label="Swap start and end"
        onPress={() => setDraft(reverseDraft(draft))}
      />
    );

  const listHeader = (
    <View style={styles.sections}>
      {!isExpanded && hazardText !== '' && (
        <AppText variant="captionBold" color="warningText">
          {hazardText}
        </AppText>
      )}
      <PlanNoticeList
        planner={planner}
        onExpand={isExpanded ? undefined : () => onExpandedChange(true)}
      />
      {hasStops && <Stops planner={planner} onChooseStop={onChooseStop} />}
      {!detailedPlan && <RouteOptionChips planner={planner} />}
      {detailedPlan && (
        <>
          <AppText variant="heading" role="heading" style={styles.heading}>
            Hazards
          </AppText>
          <HazardList hazards={detailedPlan.hazards} />
          <AppText variant="heading" role="heading" style={styles.heading}>
            Steps
          </AppText>
        </>
      )}
    </View>
  );

  return (
    <ExpandablePanel
      title={title}
      titleVariant={foundPlan ? 'figure' : 'title'}
      subtitle={detail}
      contentName="route details"
      isExpanded={isExpanded}
      onExpandedChange={onExpandedChange}
      action={action}
    >
      <FlatList
        // Remounting scrolls a collapsed panel back to its warnings.
        key={String(isExpanded)}
        data={detailedPlan?.itinerary.steps}
        renderItem={({ item, index }) => (
          <PlannedStepRow
            step={item}
            stepNumber={index + 1}
            destinationName={detailedPlan?.itinerary.waypoints[index + 1].name ?? ''}
          />
        )}
        ListHeaderComponent={listHeader}
        ItemSeparatorComponent={Divider}
        style={[styles.list, isExpanded && styles.expandedList]}
        contentContainerStyle={styles.listContent}
      />
      {!isCompact && <Button label="Save route" isDisabled={!foundPlan} onPress={onSave} />}
    </ExpandablePanel>
  );
}

const styles = StyleSheet.create({
  // With its default flexGrow, a list stretches the panel to its maximum height on a phone.
  list: { flexGrow: 0, marginHorizontal: -SPACING.md },
  expandedList: { flexGrow: 1 },
  listContent: { paddingHorizontal: SPACING.md },
  sections: { gap: SPACING.sm },
  heading: { marginTop: SPACING.sm },
});
