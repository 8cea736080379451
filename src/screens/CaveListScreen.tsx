import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { UnreadableDataNotices } from '../components/cave/UnreadableDataNotices';
import { CaveActionSheet, getEntryCaveId } from '../components/caveList/CaveActionSheet';
import { CaveCard } from '../components/caveList/CaveCard';
import { EmptyCaveList } from '../components/caveList/EmptyCaveList';
import { UnreadableCaveCard } from '../components/caveList/UnreadableCaveCard';
import { Button } from '../components/common/Button';
import { FocusedRender } from '../components/common/FocusedRender';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenFooter } from '../components/common/ScreenFooter';
import { useCaves, type CaveListEntry } from '../context/CavesContext';
import { getSetupStep } from '../lib/cave/setupStep';
import { SPACING } from '../styles/theme';

const SETUP_STEP_SCREENS = {
  calibrate: 'Calibrate',
  trace: 'MapEditor',
  complete: 'CaveOverview',
} as const;

function CaveList({ caves }: { caves: CaveListEntry[] }): ReactElement {
  const navigation = useNavigation();
  const [menuEntry, setMenuEntry] = useState<CaveListEntry | null>(null);

  function openImport(): void {
    navigation.navigate('ImportSurvey');
  }

  function renderEntry(entry: CaveListEntry): ReactElement {
    if (entry.status !== 'ready') {
      return <UnreadableCaveCard status={entry.status} onOpenMenu={() => setMenuEntry(entry)} />;
    }
    const screenName = SETUP_STEP_SCREENS[getSetupStep(entry.cave, entry.nodeCount)];
    return (
      <CaveCard
        summary={entry}
        onPress={() => navigation.navigate(screenName, { caveId: entry.cave.id })}
        onOpenMenu={() => setMenuEntry(entry)}
      />
    );
  }

  return (
    <Screen
      title="Caves"
      backButton="none"
      actions={
        <>
          <IconButton
            icon={Compass}
            label="Compass"
            onPress={() => navigation.navigate('Compass')}
          />
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <UnreadableDataNotices />
      {caves.length === 0 ? (
        <EmptyCaveList onImport={openImport} />
      ) : (
        <>
          <FlatList
            data={caves}
            keyExtractor={getEntryCaveId}
            renderItem={({ item }) => renderEntry(item)}
            contentContainerStyle={styles.list}
          />
          <ScreenFooter>
            <Button label="Import survey" icon={ImagePlus} onPress={openImport} />
          </ScreenFooter>
        </>
      )}
      {menuEntry && <CaveActionSheet entry={menuEntry} onClose={() => setMenuEntry(null)} />}
    </Screen>
  );
}

export function CaveListScreen(): ReactElement {
  const { caves } = useCaves();
  return <FocusedRender>{() => <CaveList caves={caves} />}</FocusedRender>;
}

const styles = StyleSheet.create({
  list: { gap: 12, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
