import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSaveFailure } from '../../context/SaveStatusContext';
import { SPACING } from '../../styles/theme';
import { Banner } from '../common/Banner';

export function SaveFailureBanner(): ReactElement | null {
  const failure = useSaveFailure();
  if (!failure) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={failure.message}
      detail={failure.advice}
      action={{ label: 'Retry', size: 'large', onPress: failure.retry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
