import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { useCompass, type CompassStatus } from '../../hooks/useCompass';
import type { CaveMap } from '../../lib/cave/types';
import type { RouteStep } from '../../lib/routing';
import { buildSessionLines, computeDialRadiusPx, type Session } from '../../lib/session';
import { MAP_COLORS } from '../../styles/mapColors';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { CompassDial, getFaceSizeDp } from '../compass/CompassDial';
import { MapOverlay } from '../map/MapOverlay';

export const DIAL_CAPTION_HEIGHT_DP = 22;

const STATUS_CAPTIONS: Record<CompassStatus, string> = {
  ready: 'Tap for the full map',
  noReading: 'North up',
  interference: 'Interference: north up',
  unavailable: 'No compass: north up',
};

function getCaption(session: Session, status: CompassStatus): string {
  if (session.state === 'paused') {
    return 'Paused: north up';
  }
  return status === 'ready' && session.isTouchLocked ? '' : STATUS_CAPTIONS[status];
}

/** An arrow if the dial shows the direction faced, and otherwise a dot. */
function PositionSymbol({ hasHeading }: { hasHeading: boolean }): ReactElement {
  const paint = { fill: MAP_COLORS.ink, stroke: MAP_COLORS.casing, strokeWidth: 2 };
  return (
    <View>
      <Svg width={32} height={32} viewBox="-16 -16 32 32">
        {hasHeading ? (
          <Polygon points="0,-14 11,12 0,6 -11,12" strokeLinejoin="round" {...paint} />
        ) : (
          <Circle r={8} {...paint} />
        )}
      </Svg>
    </View>
  );
}

interface MapDialProps {
  session: Session;
  step: RouteStep;
  caveMap: CaveMap;
  sizeDp: number;
  onPress: () => void;
}

/** The map inside the compass ring. It is north up unless the heading is trustworthy. */
export function MapDial({ session, step, caveMap, sizeDp, onPress }: MapDialProps): ReactElement {
  const { status, headingDeg } = useCompass(session.state === 'active');
  const lines = useMemo(() => buildSessionLines(session, caveMap), [session, caveMap]);
  const { northOffsetDeg, declinationDeg, metresPerPixel } = session.cave;
  const hasHeading = status === 'ready';

  return (
    <View style={styles.container}>
      <Touchable aria-label="Open the full map" disabled={session.isTouchLocked} onPress={onPress}>
        <CompassDial
          sizeDp={sizeDp}
          headingDeg={hasHeading ? headingDeg : null}
          targetBearingDeg={step.bearingDeg}
          face={
            <View
              testID="dial-map"
              style={{ transform: [{ rotate: `${-(northOffsetDeg + declinationDeg)}deg` }] }}
            >
              <MapOverlay
                caveMap={caveMap}
                lines={lines}
                isMuted
                center={step.points[0]}
                sizeDp={getFaceSizeDp(sizeDp)}
                radiusPx={computeDialRadiusPx(step, metresPerPixel)}
              />
            </View>
          }
        >
          <PositionSymbol hasHeading={hasHeading} />
        </CompassDial>
      </Touchable>
      <AppText
        variant={hasHeading ? 'caption' : 'captionBold'}
        color={status === 'interference' ? 'warningText' : 'textSecondary'}
        maxFontSizeMultiplier={1}
        style={styles.caption}
      >
        {getCaption(session, status)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  caption: { height: DIAL_CAPTION_HEIGHT_DP, lineHeight: DIAL_CAPTION_HEIGHT_DP },
});
