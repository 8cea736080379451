import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { CaveMap } from '../../lib/cave/types';
import type { Size } from '../../lib/map/types';
import { estimateMinutes, type RouteStep } from '../../lib/routing';
import { getRemainingSteps, isCurrentStepBlocked, sumSteps, type Session } from '../../lib/session';
import { formatDuration, formatLength } from '../../lib/units';
import { RADII, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconComponent } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { DIAL_CAPTION_HEIGHT_DP, MapDial } from './MapDial';

const CORNER_SIZE = { width: 84, height: TOUCH_TARGET.large };
const HEADING_MARK_HEIGHT_DP = 6;

/** Below this size a button with the figures replaces the dial. */
const MIN_DIAL_SIZE_DP = 88;

/** Returns the diameter of the largest centred circle that clears the contents of the corners. */
function computeDialSizeDp({ width, height }: Size): number {
  const dialHeight = height - DIAL_CAPTION_HEIGHT_DP - HEADING_MARK_HEIGHT_DP;
  const cornerDistance = Math.hypot(
    width / 2 - CORNER_SIZE.width,
    Math.max(0, dialHeight / 2 + DIAL_CAPTION_HEIGHT_DP - CORNER_SIZE.height),
  );
  return Math.floor(Math.min(width, dialHeight, 2 * cornerDistance));
}

interface FigureProps {
  value: string;
  label: string;
  align?: 'right';
}

function Figure({ value, label, align }: FigureProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible>
      <AppText variant="bodyBold" align={align} maxFontSizeMultiplier={1} style={styles.figure}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" align={align} maxFontSizeMultiplier={1}>
        {label}
      </AppText>
    </View>
  );
}

interface CaptionedButtonProps {
  label: string;
  /** Defaults to `label`. */
  caption?: string;
  isWide?: boolean;
  icon: IconComponent;
  isDisabled: boolean;
  onPress: () => void;
}

function CaptionedButton({
  label,
  caption = label,
  isWide = false,
  icon,
  isDisabled,
  onPress,
}: CaptionedButtonProps): ReactElement {
  const styles = useStyles();
  const color = isDisabled ? 'onDisabled' : 'text';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isWide && styles.wideButton]}
    >
      <Icon icon={icon} color={color} size={20} />
      <AppText variant="captionBold" color={color} maxFontSizeMultiplier={1} style={styles.label}>
        {caption}
      </AppText>
    </Touchable>
  );
}

interface DialAreaProps {
  session: Session;
  step: RouteStep;
  caveMap: CaveMap;
  onShowSteps: () => void;
  onReportBlockage: () => void;
}

/** Takes the height that the rest of Navigate leaves, so that nothing has to scroll. */
export function DialArea({
  session,
  step,
  caveMap,
  onShowSteps,
  onReportBlockage,
}: DialAreaProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { lengthUnit, paceMPerMin } = useSettings().settings;
  const [size, handleLayout] = useLayoutSize({ width: 328, height: 200 });
  const dialSizeDp = computeDialSizeDp(size);
  const hasDial = dialSizeDp >= MIN_DIAL_SIZE_DP;
  const { lengthM, cost } = sumSteps(getRemainingSteps(session));
  const distance = formatLength(lengthM, lengthUnit);
  const duration = formatDuration(estimateMinutes(cost, paceMPerMin));
  const openFullMap = (): void => navigation.navigate('SessionMap');

  return (
    <View onLayout={handleLayout} style={styles.area}>
      {hasDial && (
        <>
          <View style={[StyleSheet.absoluteFill, styles.dial]}>
            <MapDial
              session={session}
              step={step}
              caveMap={caveMap}
              sizeDp={dialSizeDp}
              onPress={openFullMap}
            />
          </View>
          <View style={styles.row}>
            <Figure value={distance} label="to go" />
            <Figure value={duration} label="left" align="right" />
          </View>
        </>
      )}
      <View style={[styles.row, styles.bottomRow]}>
        <CaptionedButton
          label="Steps"
          icon={ListOrdered}
          isDisabled={session.isTouchLocked}
          onPress={onShowSteps}
        />
        {!hasDial && (
          <CaptionedButton
            label="Open the full map"
            caption={`${distance} · ${duration}`}
            icon={MapIcon}
            isWide
            isDisabled={session.isTouchLocked}
            onPress={openFullMap}
          />
        )}
        <CaptionedButton
          label="Way blocked"
          icon={Ban}
          isDisabled={session.isTouchLocked || isCurrentStepBlocked(session)}
          onPress={onReportBlockage}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  area: { flexGrow: 1, flexBasis: CORNER_SIZE.height },
  dial: { justifyContent: 'center', paddingTop: HEADING_MARK_HEIGHT_DP },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  bottomRow: { marginTop: 'auto' },
  figure: { fontSize: 19 },
  button: {
    ...CORNER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.card,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideButton: { flex: 1, marginHorizontal: SPACING.sm },
  label: { fontSize: 12, lineHeight: 15, textAlign: 'center' },
}));
