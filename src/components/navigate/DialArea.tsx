import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { CaveMap } from '../../lib/cave/types';
import type { Size } from '../../lib/map/types';
import { estimateMinutes, type RouteStep } from '../../lib/routing';
import { getRemainingSteps, isCurrentStepBlocked, sumSteps, type Session } from '../../lib/session';
import { formatDuration, formatLength } from '../../lib/units';
import { AppText } from '../common/AppText';
import { CAPTIONED_BUTTON_SIZE, CaptionedButton } from './CaptionedButton';
import { DIAL_CAPTION_HEIGHT_DP, MapDial } from './MapDial';

const HEADING_MARK_HEIGHT_DP = 6;

/** Below this size a button with the figures replaces the dial. */
const MIN_DIAL_SIZE_DP = 88;

/** Returns the diameter of the largest centred circle that clears the contents of the corners. */
function computeDialSizeDp({ width, height }: Size): number {
  const dialHeight = height - DIAL_CAPTION_HEIGHT_DP - HEADING_MARK_HEIGHT_DP;
  const cornerDistance = Math.hypot(
    width / 2 - CAPTIONED_BUTTON_SIZE.width,
    Math.max(0, dialHeight / 2 + DIAL_CAPTION_HEIGHT_DP - CAPTIONED_BUTTON_SIZE.height),
  );
  return Math.floor(Math.min(width, dialHeight, 2 * cornerDistance));
}

interface FigureProps {
  value: string;
  label: string;
  align?: 'right';
}

function Figure({ value, label, align }: FigureProps): ReactElement {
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

const styles = StyleSheet.create({
  area: { flexGrow: 1, flexBasis: CAPTIONED_BUTTON_SIZE.height },
  dial: { justifyContent: 'center', paddingTop: HEADING_MARK_HEIGHT_DP },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  bottomRow: { marginTop: 'auto' },
  figure: { fontSize: 19 },
});
