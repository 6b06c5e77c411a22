import { Icon } from '../Icon.jsx';

const ICONS = {
  rising: 'arrow-up-right',
  steady: 'arrow-right',
  falling: 'arrow-down-right',
  unsure: 'help-circle',
};

export function VerdictIcon({ verdict, ...props }) {
  return <Icon name={ICONS[verdict?.direction] ?? 'cloud'} {...props} />;
}
