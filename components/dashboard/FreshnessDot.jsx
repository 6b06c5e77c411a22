import { View } from 'react-native';

/** Filled when fresh and hollow when not, so that colour is not the only sign. */
export function FreshnessDot({ isFresh, isOnDark }) {
  const [fresh, stale] = isOnDark
    ? ['border-brand-soft bg-brand-soft', 'border-line']
    : ['border-icon bg-icon', 'border-outline bg-line'];
  return <View className={`h-3 w-3 rounded-full border-2 ${isFresh ? fresh : stale}`} />;
}
