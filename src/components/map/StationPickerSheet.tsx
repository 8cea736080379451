import Check from 'lucide-react-native/icons/check';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { getNodeName } from '../../lib/cave/names';
import type { CaveNode } from '../../lib/cave/types';
import { buildNodeSearchIndex, describeNodeType, searchNodes } from '../../lib/map/searchNodes';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { NodeSymbol } from './NodeSymbol';

interface StationPickerSheetProps {
  title: string;
  nodes: readonly CaveNode[];
  selectedNodeId?: string;
  /** The caller closes the sheet. */
  onSelect: (nodeId: string) => void;
  onClose: () => void;
}

/** Open while mounted, like every sheet. */
export function StationPickerSheet({
  title,
  nodes,
  selectedNodeId,
  onSelect,
  onClose,
}: StationPickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchIndex = useMemo(() => buildNodeSearchIndex(nodes), [nodes]);
  const matches = useMemo(
    () => searchNodes(searchIndex, deferredQuery),
    [searchIndex, deferredQuery],
  );

  function renderRow({ item: node }: ListRenderItemInfo<CaveNode>): ReactElement {
    const isSelected = node.id === selectedNodeId;
    return (
      <ListRow
        title={getNodeName(node)}
        subtitle={node.label !== '' || node.isRefuge ? describeNodeType(node) : undefined}
        titleColor={isSelected ? 'accentText' : 'text'}
        leading={<NodeSymbol type={node.type} isRefuge={node.isRefuge} />}
        trailing={isSelected && <Icon icon={Check} color="accentText" />}
        onPress={() => onSelect(node.id)}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose} hasOwnList>
      <TextField
        label="Search stations"
        placeholder="Name, number or type"
        autoCapitalize="none"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={matches}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.emptyMessage}>
            {nodes.length === 0
              ? 'This map has no stations yet.'
              : `No station matches “${deferredQuery.trim()}”. Try part of its name.`}
          </AppText>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  emptyMessage: { paddingVertical: SPACING.lg },
});
