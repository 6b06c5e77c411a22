import { View } from 'react-native';
import { Icon } from '../index.js';

const ICONS = {
  rising: 'arrow-up-right',
  steady: 'arrow-right',
  falling: 'arrow-down-right',
  unsure: 'help-circle',
};

const USUAL = { tone: 'heading', fill: 'bg-brand', color: 'on-dark' };
const UNSURE = { tone: 'ink', fill: 'bg-caution', color: 'ink' };
const WARNING = { tone: 'danger', fill: 'bg-danger', color: 'on-dark' };

export const verdictLook = (verdict) =>
  verdict?.isWarning ? WARNING : verdict?.direction === 'unsure' ? UNSURE : USUAL;

export function VerdictIcon({ verdict, size, className }) {
  const { fill, color } = verdictLook(verdict);
  return (
    <View className={`rounded-full ${fill} ${className}`}>
      <Icon name={ICONS[verdict?.direction] ?? 'cloud'} size={size} color={color} />
    </View>
  );
}
