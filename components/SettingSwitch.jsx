import { Platform, Switch, View } from 'react-native';
import { switchSetting } from '../commands/index.js';
import { useSettings } from '../hooks/index.js';
import { Tappable } from './Tappable.jsx';
import { Typography } from './Typography.jsx';
import { colors } from './theme.js';

const WEB_LOOK = Platform.select({ web: { activeThumbColor: colors.card, style: { height: 28 } } });

export function SettingSwitch({ name, label, hint }) {
  const isOn = useSettings()[name];
  const toggle = () => switchSetting(name, !isOn);
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      <Tappable accessible={false} tabIndex={-1} onPress={toggle} className="flex-1">
        <Typography>{label}</Typography>
        <Typography variant="note">{hint}</Typography>
      </Tappable>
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
