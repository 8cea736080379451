import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../../context/SettingsContext';
import type { CaveMap } from '../../../lib/cave/types';
import { getRecord } from '../../../lib/editing';
import { describeTarget, type RecordTarget } from '../../../lib/editing/editor';
import { AppText } from '../../common/AppText';
import { ListRow } from '../../common/ListRow';
import { Sheet } from '../../common/Sheet';
import { NodeSymbol } from '../../map/NodeSymbol';
import { PassageSwatch } from '../../map/PassageSwatch';
import { LINE_SWATCH_SIZE } from '../../map/Swatch';

/** Zoomed out on a large cave, one tap can cover hundreds of records. */
const MAX_CHOICE_COUNT = 12;

interface ChooserSheetProps<Target> {
  caveMap: CaveMap;
  targets: Target[];
  onChoose: (target: Target) => void;
  onClose: () => void;
}

/** Asks which of several stacked records a tap meant. */
export function ChooserSheet<Target extends RecordTarget>({
  caveMap,
  targets,
  onChoose,
  onClose,
}: ChooserSheetProps<Target>): ReactElement {
  const { lengthUnit } = useSettings().settings;

  function renderSymbol(target: RecordTarget): ReactElement {
    if (target.kind === 'node') {
      const { type, isRefuge } = getRecord(caveMap.nodes, target.nodeId);
      return <NodeSymbol type={type} isRefuge={isRefuge} />;
    }
    const { type, floodRisk, isImpassable } = getRecord(caveMap.passages, target.passageId);
    return <PassageSwatch type={type} floodRisk={floodRisk} isImpassable={isImpassable} />;
  }

  return (
    <Sheet title="Which one?" onClose={onClose}>
      <View>
        {targets.slice(0, MAX_CHOICE_COUNT).map(target => (
          <ListRow
            key={target.kind === 'node' ? target.nodeId : target.passageId}
            {...describeTarget(caveMap, target, lengthUnit)}
            leading={<View style={styles.symbol}>{renderSymbol(target)}</View>}
            onPress={() => onChoose(target)}
          />
        ))}
      </View>
      {targets.length > MAX_CHOICE_COUNT && (
        <AppText variant="caption" color="textSecondary">
          There are {targets.length - MAX_CHOICE_COUNT} more here. Zoom in to reach them.
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  symbol: { width: LINE_SWATCH_SIZE.width, alignItems: 'center' },
});
