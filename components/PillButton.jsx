import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon.jsx';
import { Tappable } from './Tappable.jsx';
import { Typography } from './Typography.jsx';
import { colors } from './theme.js';

const LOOKS = {
  primary: { fill: 'bg-brand active:bg-brand-pressed', color: 'on-dark' },
  soft: { fill: 'bg-brand-soft active:bg-brand-tint', color: 'heading' },
  quiet: { fill: 'bg-brand-tint active:bg-brand-soft', color: 'heading' },
  light: { fill: 'bg-card active:bg-brand-tint', color: 'heading' },
  danger: { fill: 'bg-danger active:bg-danger-pressed', color: 'on-dark' },
  disabled: { fill: 'bg-line active:bg-line', color: 'muted' },
};

/** Side by side in a row, these share its width. */
export function PillButton({ label, icon, look = 'primary', isBusy, disabled, ...props }) {
  const isOff = Boolean(disabled || isBusy);
  const { fill, color } = LOOKS[isOff ? 'disabled' : look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isOff}
      {...props}
      className={`min-h-12 grow flex-row items-center justify-center gap-2 rounded-full px-5 py-2 ${fill} ${props.className ?? ''}`}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <Typography variant="label" tone={color} className="shrink text-center">
        {label}
      </Typography>
    </Tappable>
  );
}
