import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSaveFailure } from '../../context/SaveStatusContext';
import { SPACING } from '../../styles/theme';
import { Banner } from '../common/Banner';

/** Kept to two short lines, because it also takes its height from the Navigate screen. */
export function SaveFailureBanner(): ReactElement | null {
  const failure = useSaveFailure();
  if (!failure) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={failure.isDiskFull ? 'Not saved: the phone is full' : 'Not saved: storage error'}
      detail={failure.isDiskFull ? 'Free some space.' : 'Keep the app open.'}
      action={{ label: 'Retry', size: 'large', onPress: failure.retry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
