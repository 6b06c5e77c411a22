import { Icon } from './Icon.jsx';
import { Tappable } from './Tappable.jsx';

export function IconButton({ label, icon, color = 'heading', className = '', ...props }) {
  return (
    <Tappable
      aria-label={label}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-50 ${className}`}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Tappable>
  );
}
