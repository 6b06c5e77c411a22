import { ActivityIndicator, View } from 'react-native';
import { Notice } from './Notice.jsx';
import { PillButton } from './PillButton.jsx';
import { colors } from './theme.js';

/** Stands in for what `useLoaded` has not delivered: a spinner, or why not and a way to retry. */
export function Pending({ what, problem, retry, className = 'p-4' }) {
  return (
    <View className={`grow justify-center ${className}`}>
      {problem ? (
        <Notice title={`Could not open ${what}`} text={problem}>
          <PillButton label="Try again" icon="refresh-cw" onPress={retry} />
        </Notice>
      ) : (
        <ActivityIndicator
          size="large"
          color={colors.brand}
          accessibilityLabel={`Opening ${what}`}
        />
      )}
    </View>
  );
}
