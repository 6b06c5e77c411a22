import { Pressable } from 'react-native';
import { Icon } from './Icon.jsx';

export function IconButton({ label, icon, color = 'heading', className = '', onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-50 ${className}`}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
