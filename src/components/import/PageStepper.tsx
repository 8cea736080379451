import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

interface PageStepperProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
  onPressPageNumber: () => void;
}

export function PageStepper({
  pageIndex,
  pageCount,
  onChange,
  onPressPageNumber,
}: PageStepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Button
        label={`Page ${pageIndex + 1} of ${pageCount}`}
        variant="soft"
        size="regular"
        onPress={onPressPageNumber}
        style={styles.pageNumber}
      />
      <IconButton
        icon={ChevronRight}
        label="Next page"
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  pageNumber: { flex: 1 },
});
