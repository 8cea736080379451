import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { Divider } from '../components/common/Divider';
import { Icon } from '../components/common/Icon';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { SwitchRow } from '../components/common/SwitchRow';
import { HandsFreeCard } from '../components/settings/HandsFreeCard';
import { SettingSlider } from '../components/settings/SettingSlider';
import { useSettings } from '../context/SettingsContext';
import { PACE_RANGE_M_PER_MIN } from '../lib/settings';
import { formatLength } from '../lib/units';
import type { ScreenProps } from '../navigation/types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { settings, updateSettings } = useSettings();
  return (
    <Screen title="Settings">
      <ScreenScrollView>
        <Card title="Trip times" icon={Footprints}>
          <SettingSlider
            label="Walking pace"
            value={settings.paceMPerMin}
            range={PACE_RANGE_M_PER_MIN}
            step={1}
            formatValue={paceMPerMin =>
              `${formatLength(paceMPerMin, settings.lengthUnit)} a minute`
            }
            onChange={paceMPerMin => updateSettings({ paceMPerMin })}
          />
          <AppText variant="caption" color="textSecondary">
            Your pace in easy passage. Crawls, climbs and water are timed as slower.
          </AppText>
        </Card>

        <HandsFreeCard />

        <Card title="Display" icon={SunMoon}>
          <SegmentedControl
            label="Theme"
            options={{ system: 'System', light: 'Light', dark: 'Dark' }}
            value={settings.theme}
            onChange={theme => updateSettings({ theme })}
          />
          <SegmentedControl
            label="Lengths"
            options={{ m: 'Metres', ft: 'Feet' }}
            value={settings.lengthUnit}
            onChange={lengthUnit => updateSettings({ lengthUnit })}
          />
          <SwitchRow
            label="High contrast"
            description="Black and white, with heavier lines."
            value={settings.highContrast}
            onChange={highContrast => updateSettings({ highContrast })}
          />
        </Card>

        <Card title="Your data" icon={ShieldCheck}>
          <AppText color="textSecondary">
            Nothing leaves this phone, not even as a backup. Uninstalling Karstway removes your
            caves.
          </AppText>
          <Divider />
          <ListRow
            title="About Karstway"
            subtitle="Safety, privacy, version and licences"
            trailing={<Icon icon={ChevronRight} color="textSecondary" />}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
