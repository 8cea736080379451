import { useNavigation } from '@react-navigation/native';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactElement } from 'react';

import type { CaveMapErrorReason } from '../../context/CavesContext';
import type { UnavailableCaveMapResult } from '../../hooks/useCaveMap';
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

interface UnavailableCaveMapProps {
  title: string;
  result: UnavailableCaveMapResult;
}

/** The whole screen for a map that is loading or could not be read. */
export function UnavailableCaveMap({ title, result }: UnavailableCaveMapProps): ReactElement {
  const navigation = useNavigation();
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
