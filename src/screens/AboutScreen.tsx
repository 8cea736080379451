import HardHat from 'lucide-react-native/icons/hard-hat';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { version } from '../../package.json';
import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { Screen } from '../components/common/Screen';
import { ScreenScrollView } from '../components/common/ScreenScrollView';

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About Karstway" subtitle={`Version ${version}`}>
      <ScreenScrollView>
        <Card title="Safety" icon={HardHat}>
          <AppText color="textSecondary">
            A route is only as good as the map you traced. Karstway can’t see where you are, or how
            high the water is.
          </AppText>
          <AppText color="textSecondary">
            Check the forecast, leave a call-out, and carry a paper survey and a compass. If the app
            and the cave disagree, trust the cave.
          </AppText>
        </Card>
        <Card title="Privacy" icon={ShieldCheck}>
          <AppText color="textSecondary">
            Karstway has no account and never uses the network. It collects nothing and shares
            nothing. Your caves are left out of cloud backups and transfers to a new phone, so keep
            your original surveys.
          </AppText>
        </Card>
        <Card title="Licences" icon={Scale}>
          <AppText color="textSecondary">
            Comfortaa © 2011 The Comfortaa Project Authors. Atkinson Hyperlegible © 2020 Braille
            Institute of America, Inc. Both fonts are used under the SIL Open Font License 1.1.
          </AppText>
          <AppText color="textSecondary">Icons by Lucide, under the ISC licence.</AppText>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
