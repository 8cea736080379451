import CompassIcon from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { EscapeButton } from '../components/common/EscapeButton';
import { MessageState } from '../components/common/MessageState';
import { Screen } from '../components/common/Screen';
import { ScreenFooter } from '../components/common/ScreenFooter';
import { CalibrationCard } from '../components/compass/CalibrationCard';
import { CompassDial, getFaceSizeDp } from '../components/compass/CompassDial';
import { HeadingReadout } from '../components/compass/HeadingReadout';
import { NorthNeedle } from '../components/compass/NorthNeedle';
import { SessionTheme } from '../components/navigate/SessionTheme';
import { useSession } from '../context/SessionContext';
import { useCompass } from '../hooks/useCompass';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { getCurrentStep, isSessionOpen } from '../lib/session';
import { SPACING } from '../styles/theme';

const READOUT_FONT_FRACTION = 0.17;

function CompassBody({ targetBearingDeg }: { targetBearingDeg: number | null }): ReactElement {
  const { status, headingDeg } = useCompass();
  const [size, handleLayout] = useLayoutSize({ width: 328, height: 328 });
  const sizeDp = Math.floor(Math.min(size.width, size.height));
  const hasHeading = status === 'ready' || status === 'interference';

  if (status === 'unavailable') {
    return (
      <MessageState
        icon={CompassIcon}
        tone="warning"
        title="Compass unavailable on this device"
        message="Routes still work. The map stays north up, and every step gives a bearing for a hand compass."
      />
    );
  }
  return (
    <>
      <View onLayout={handleLayout} style={styles.dialArea}>
        <View style={[styles.dial, !hasHeading && styles.inactive]}>
          <CompassDial
            sizeDp={sizeDp}
            headingDeg={hasHeading ? headingDeg : null}
            targetBearingDeg={hasHeading ? targetBearingDeg : null}
            face={status === 'ready' && <NorthNeedle sizeDp={getFaceSizeDp(sizeDp)} />}
          >
            {hasHeading && (
              <HeadingReadout
                headingDeg={headingDeg}
                fontSize={sizeDp * READOUT_FONT_FRACTION}
                isUnreliable={status === 'interference'}
              />
            )}
          </CompassDial>
        </View>
        {!hasHeading && <AppText variant="heading">No compass reading</AppText>}
      </View>
      <ScreenFooter>
        {status === 'interference' && (
          <Banner
            tone="warning"
            message="Magnetic interference"
            detail="Don’t rely on this heading."
          />
        )}
        <CalibrationCard />
      </ScreenFooter>
    </>
  );
}

export function CompassScreen(): ReactElement {
  const { session } = useSession();
  if (!session || !isSessionOpen(session)) {
    return (
      <Screen title="Compass" subtitle="Magnetic north">
        <CompassBody targetBearingDeg={null} />
      </Screen>
    );
  }
  const bearingDeg = getCurrentStep(session)?.bearingDeg ?? null;
  return (
    <SessionTheme session={session}>
      <Screen
        title="Compass"
        subtitle={bearingDeg === null ? 'Magnetic north' : `Your bearing is ${bearingDeg}°`}
        actions={<EscapeButton caveId={session.caveId} />}
      >
        <CompassBody targetBearingDeg={bearingDeg} />
      </Screen>
    </SessionTheme>
  );
}

const styles = StyleSheet.create({
  dialArea: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: SPACING.md },
  dial: { position: 'absolute' },
  inactive: { opacity: 0.25 },
});
