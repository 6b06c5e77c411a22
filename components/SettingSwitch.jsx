import { Platform, Switch, View } from 'react-native';
import { switchSetting } from '../commands/index.js';
import { useSettings } from '../hooks/index.js';
import { Typography } from './Typography.jsx';
import { colors } from './theme.js';

const WEB_LOOK = Platform.select({ web: { activeThumbColor: colors.card, style: { height: 28 } } });

export function SettingSwitch({ name, label, hint }) {
  const isOn = useSettings()[name];
  const toggle = () => switchSetting(name, !isOn);
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      <View className="flex-1">
        <Typography onPress={toggle} accessibilityRole="text">
          {label}
        </Typography>
        <Typography variant="note" onPress={toggle} accessibilityRole="text">
          {hint}
        </Typography>
      </View>
      <Switch
        // Switch, unlike View, does not translate `aria-label` for the phone.
        accessibilityLabel={label}
        value={isOn}
        onValueChange={toggle}
        trackColor={{ true: colors.brand, false: colors.outline }}
        thumbColor={colors.card}
        {...WEB_LOOK}
      />
    </View>
  );
}
