import Feather from '@expo/vector-icons/Feather';
import { colors } from './theme.js';

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, color = 'icon' }) {
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
