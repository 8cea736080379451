import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSaveFailure } from '../../context/SaveStatusContext';
import { SPACING } from '../../styles/theme';
import { Banner } from '../common/Banner';

interface SaveFailureBannerProps {
  /** Shows one line and no button. The write is still retried automatically. */
  isCompact?: boolean;
}

export function SaveFailureBanner({
  isCompact = false,
}: SaveFailureBannerProps): ReactElement | null {
  const failure = useSaveFailure();
  if (!failure) {
    return null;
  }
  const message = failure.isDiskFull ? 'Not saved: the phone is full' : 'Not saved: storage error';
  if (isCompact) {
    return <Banner tone="warning" message={message} style={styles.compactBanner} />;
  }
  return (
    <Banner
      tone="warning"
      message={message}
      detail={failure.isDiskFull ? 'Free some space.' : 'Keep the app open.'}
      action={{ label: 'Retry', size: 'large', onPress: failure.retry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
  compactBanner: { marginHorizontal: SPACING.md, marginBottom: SPACING.xs },
});
