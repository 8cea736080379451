import X from 'lucide-react-native/icons/x';
import {
  useContext,
  useImperativeHandle,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useBackButton } from '../../hooks/useBackButton';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconButton } from './IconButton';
import { Panel } from './Panel';
import { SheetCloseContext } from './SheetCloseContext';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Makes the scrim, the close button and both back buttons ask before they call `onClose`. */
  hasUnsavedInput?: boolean;
  /** Set when `children` is a virtualised list. The sheet then takes all available height. */
  hasOwnList?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A bottom sheet, open while mounted. It fills its parent: render it as a last child of <Screen>,
 * where it covers the body and leaves the header's Escape button usable.
 */
export function Sheet({
  title,
  onClose,
  hasUnsavedInput = false,
  hasOwnList = false,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedInput) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }
  useBackButton(requestClose);
  useImperativeHandle(useContext(SheetCloseContext), () => requestClose);

  return (
    <View
      accessibilityViewIsModal
      role="dialog"
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={requestClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <Panel style={[styles.panel, hasOwnList && styles.fullHeight]}>
        <View style={styles.titleRow}>
          <AppText variant="title" role="heading" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label="Close" variant="plain" size="large" onPress={requestClose} />
        </View>
        {hasOwnList ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {isConfirmingDiscard ? (
          <>
            <AppText variant="bodyBold" align="center" role="alert">
              Discard your changes?
            </AppText>
            <ButtonRow>
              <Button
                label="Keep editing"
                variant="secondary"
                onPress={() => setIsConfirmingDiscard(false)}
              />
              <Button label="Discard" variant="danger" onPress={onClose} />
            </ButtonRow>
          </>
        ) : (
          footer
        )}
      </Panel>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  overlay: {
    justifyContent: 'flex-end',
    paddingTop: SPACING.sm,
    zIndex: 1,
  },
  scrim: { backgroundColor: colors.scrim },
  panel: { marginTop: 0, paddingTop: SPACING.sm },
  fullHeight: { flexGrow: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  title: { flex: 1, paddingVertical: SPACING.xs },
  // On a phone, the default flexGrow would stretch the sheet to all the available height.
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingBottom: SPACING.sm },
}));
