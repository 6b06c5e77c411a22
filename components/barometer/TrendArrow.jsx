import { Icon } from '../Icon.jsx';

const ARROWS = { rising: 'arrow-up-right', steady: 'arrow-right', falling: 'arrow-down-right' };

export function TrendArrow({ tendency, size }) {
  return <Icon name={ARROWS[tendency.direction]} size={size} />;
}
