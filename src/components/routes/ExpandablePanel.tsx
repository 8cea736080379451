import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createStyleHook } from '../../hooks/createStyleHook';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { MAX_FONT_SCALE, RADII, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { BackButtonListener } from '../common/BackButtonListener';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Touchable } from '../common/Touchable';

const SWIPE_DISTANCE_DP = 16;

interface ExpandablePanelProps {
  title: string;
  titleVariant?: 'title' | 'figure';
  subtitle: string;
  /** What expanding reveals. Labels the header as "Show <name>" or "Hide <name>". */
  contentName: string;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  /** A control at the right of the header. */
  action?: ReactNode;
  children: ReactNode;
}

/** A panel beneath the map. A tap or a swipe on its header expands and collapses it. */
export function ExpandablePanel({
  title,
  titleVariant = 'title',
  subtitle,
  contentName,
  isExpanded,
  onExpandedChange,
  action,
  children,
}: ExpandablePanelProps): ReactElement {
  const styles = useStyles();
  const expandedStyle = useIsShortScreen() ? styles.coveringMap : styles.expanded;
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SWIPE_DISTANCE_DP, SWIPE_DISTANCE_DP])
    .onEnd(event => onExpandedChange(event.translationY < 0));

  return (
    <Panel style={[styles.panel, isExpanded && expandedStyle]}>
      {isExpanded && <BackButtonListener onPress={() => onExpandedChange(false)} />}
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <View style={styles.grabber} />
          <View style={styles.header}>
            <Touchable
              aria-label={`${isExpanded ? 'Hide' : 'Show'} ${contentName}`}
              aria-expanded={isExpanded}
              accessibilityHint={`${title}. ${subtitle}`}
              onPress={() => onExpandedChange(!isExpanded)}
              style={styles.toggle}
            >
              <View style={styles.titleRow}>
                <AppText
                  variant={titleVariant}
                  maxFontSizeMultiplier={titleVariant === 'figure' ? 1 : MAX_FONT_SCALE}
                  style={[styles.title, titleVariant === 'figure' && styles.figure]}
                >
                  {title}
                </AppText>
                <Icon icon={isExpanded ? ChevronDown : ChevronUp} color="textSecondary" size={20} />
              </View>
              <AppText variant="caption" color="textSecondary">
                {subtitle}
              </AppText>
            </Touchable>
            {action}
          </View>
        </View>
      </GestureDetector>
      {children}
    </Panel>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: { maxHeight: '62%', paddingTop: 0 },
  expanded: { height: '68%', maxHeight: '68%' },
  // A short screen has no room for both a usable map and a list.
  coveringMap: { ...StyleSheet.absoluteFill, maxHeight: '100%', marginTop: SPACING.sm },
  grabber: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlBorder,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  toggle: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET.regular },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
  figure: { fontSize: 24, lineHeight: 30 },
}));
