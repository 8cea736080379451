import { useIsFocused, useNavigation } from '@react-navigation/native';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import { memo, type ReactElement, type ReactNode } from 'react';

import type { CaveMapErrorReason } from '../../context/CavesContext';
import { useCaveMap, type ReadyCaveMap } from '../../hooks/useCaveMap';
import { Button } from '../common/Button';
import { LoadingState } from '../common/LoadingState';
import { MessageState } from '../common/MessageState';
import { Screen } from '../common/Screen';

const ERROR_TEXTS: Record<CaveMapErrorReason, { title: string; message: string }> = {
  readFailed: {
    title: 'Couldn’t open this cave',
    message: 'The phone’s storage didn’t respond. Your map has not been changed.',
  },
  damaged: {
    title: 'This map is damaged',
    message:
      'Part of it can’t be read, so it isn’t safe to navigate by. It has been left as it is, and you can delete it from your list of caves.',
  },
  newerVersion: {
    title: 'Update Karstway to open this cave',
    message: 'A newer version of the app saved this map. It has been left as it is.',
  },
  missing: {
    title: 'This cave has been deleted',
    message: 'Its map is no longer on this phone.',
  },
};

interface CaveMapGateProps {
  caveId: string;
  /** The header's title while the map is loading or unavailable. */
  title: string;
  /** Renders the whole screen. It is called conditionally, so it must not call hooks. */
  children: (readyMap: ReadyCaveMap) => ReactNode;
}

interface ReadyScreenProps {
  readyMap: ReadyCaveMap;
  isFocused: boolean;
  renderScreen: CaveMapGateProps['children'];
}

/** A covered screen skips the edits made above it, and catches up when it regains focus. */
const ReadyScreen = memo(
  function RenderedScreen({ readyMap, renderScreen }: ReadyScreenProps): ReactElement {
    return <>{renderScreen(readyMap)}</>;
  },
  (_previous, next) => !next.isFocused,
);

/** Shows the loading and error states of a screen that needs a cave's map. */
export function CaveMapGate({ caveId, title, children }: CaveMapGateProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const result = useCaveMap(caveId);

  if (result.status === 'ready') {
    return <ReadyScreen readyMap={result} isFocused={isFocused} renderScreen={children} />;
  }
  if (result.status === 'loading') {
    return (
      <Screen title={title}>
        <LoadingState message="Opening the map…" />
      </Screen>
    );
  }

  const canRetry = result.reason === 'readFailed';
  return (
    <Screen title={title}>
      <MessageState icon={FileWarning} tone="warning" {...ERROR_TEXTS[result.reason]}>
        {canRetry && <Button label="Try again" onPress={result.retry} />}
        <Button
          label="Back to caves"
          variant={canRetry ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('CaveList', undefined, { pop: true })}
        />
      </MessageState>
    </Screen>
  );
}
