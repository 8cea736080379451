import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { SHAKE_THRESHOLD_RANGE_G } from '../../lib/settings';
import { playAdvanceCue } from '../../services/feedback';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { SegmentedControl } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';
import { SettingSlider } from './SettingSlider';
import { ShakeMeter } from './ShakeMeter';

const METHOD_DESCRIPTIONS = {
  shake: 'Shake or knock the phone twice, quickly, to move to the next waypoint.',
  timed: 'Moves on after each step’s estimated time, with a vibration 10 seconds before.',
};

function formatSensitivity(thresholdG: number): string {
  return `Above ${thresholdG.toFixed(1)} g`;
}

export function HandsFreeCard(): ReactElement {
  const { feedback } = useServices();
  const { settings, updateSettings } = useSettings();
  const [isMeterOn, setIsMeterOn] = useState(false);

  return (
    <Card title="Hands-free" icon={Vibrate}>
      <SegmentedControl
        label="Method"
        options={{ shake: 'Shake', timed: 'Timed' }}
        value={settings.handsFreeMethod}
        onChange={handsFreeMethod => updateSettings({ handsFreeMethod })}
      />
      <AppText variant="caption" color="textSecondary">
        {METHOD_DESCRIPTIONS[settings.handsFreeMethod]}
      </AppText>
      {settings.handsFreeMethod === 'shake' && (
        <>
          <SettingSlider
            label="Shake force"
            value={settings.shakeThresholdG}
            range={SHAKE_THRESHOLD_RANGE_G}
            step={0.1}
            formatValue={formatSensitivity}
            onChange={shakeThresholdG => updateSettings({ shakeThresholdG })}
          />
          <SwitchRow
            label="Try the sensitivity"
            description="Raise the force if crawling sets it off."
            value={isMeterOn}
            onChange={setIsMeterOn}
          />
          {isMeterOn && <ShakeMeter />}
        </>
      )}
      <Divider />
      <Button
        label="Test vibration and tone"
        variant="soft"
        size="regular"
        icon={Volume2}
        onPress={() => playAdvanceCue(feedback)}
      />
      <AppText variant="caption" color="textSecondary">
        Felt nothing? Turn off battery saver, and turn on touch feedback in the phone’s settings.
      </AppText>
    </Card>
  );
}
