import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon.jsx';
import { Tappable } from './Tappable.jsx';
import { Typography } from './Typography.jsx';
import { colors } from './theme.js';

const LOOKS = {
  primary: { fill: 'bg-brand active:bg-brand-pressed', tone: 'onDark', color: 'on-dark' },
  soft: { fill: 'bg-brand-soft active:bg-brand-tint', tone: 'heading', color: 'heading' },
  quiet: { fill: 'bg-brand-tint active:bg-brand-soft', tone: 'heading', color: 'heading' },
  light: { fill: 'bg-card active:bg-brand-tint', tone: 'heading', color: 'heading' },
  danger: { fill: 'bg-danger active:bg-danger-pressed', tone: 'onDark', color: 'on-dark' },
  disabled: { fill: 'bg-line active:bg-line', tone: 'muted', color: 'muted' },
};

export function PillButton({
  label,
  icon,
  look = 'primary',
  isBusy,
  disabled,
  className = '',
  ...props
}) {
  const isOff = Boolean(disabled || isBusy);
  const { fill, tone, color } = LOOKS[isOff ? 'disabled' : look];
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isOff}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-full px-5 py-2 ${fill} ${className}`}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <Typography variant="label" tone={tone} className="shrink text-center">
        {label}
      </Typography>
    </Tappable>
  );
}
