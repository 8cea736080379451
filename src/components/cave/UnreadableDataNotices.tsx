import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReadFailures, type ReadFailure } from '../../context/ReadFailuresContext';
import { isSessionOpen } from '../../lib/session';
import { SPACING } from '../../styles/theme';
import { Banner } from '../common/Banner';

const CAUSE_TEXTS: Record<ReadFailure['reason'], string> = {
  readFailed: 'The phone’s storage didn’t respond.',
  damaged: 'The saved copy is damaged.',
  newerVersion: 'The saved copy needs a newer Karstway.',
};

interface NoticeProps {
  failure: ReadFailure;
  message: string;
  advice: string;
  onRetry: () => void;
}

function Notice({ failure, message, advice, onRetry }: NoticeProps): ReactElement {
  return (
    <Banner
      tone="warning"
      message={message}
      detail={`${CAUSE_TEXTS[failure.reason]} ${advice}`}
      action={
        failure.reason === 'readFailed'
          ? { label: 'Retry', onPress: onRetry }
          : { label: 'Dismiss', onPress: failure.dismiss }
      }
    />
  );
}

/** Explains a session or settings that launch could not read. Neither blocks the rest of the app. */
export function UnreadableDataNotices(): ReactElement | null {
  const navigation = useNavigation();
  const { sessionFailure, settingsFailure, retryReads } = useReadFailures();
  if (!sessionFailure && !settingsFailure) {
    return null;
  }

  async function retryAndResume(): Promise<void> {
    const session = await retryReads();
    if (session && isSessionOpen(session)) {
      navigation.navigate('CaveOverview', { caveId: session.caveId });
      navigation.navigate('Navigate');
    }
  }

  return (
    <View style={styles.notices}>
      {sessionFailure && (
        <Notice
          failure={sessionFailure}
          message="Couldn’t restore your last trip"
          advice="Open the cave to start a route or an escape."
          onRetry={retryAndResume}
        />
      )}
      {settingsFailure && (
        <Notice
          failure={settingsFailure}
          message="Couldn’t load your settings"
          advice="Times use the standard pace until you set yours."
          onRetry={retryAndResume}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
