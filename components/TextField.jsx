import { TextInput, View } from 'react-native';
import { Typography } from './Typography.jsx';
import { colors, fonts } from './theme.js';

// A style, since classes do not reach the sheet's input.
const INPUT_STYLE = {
  minHeight: 48,
  paddingHorizontal: 12,
  paddingVertical: 10,
  borderWidth: 1,
  borderRadius: 6,
  fontFamily: fonts.regular,
  fontSize: 18,
  color: colors.ink,
  backgroundColor: colors.card,
};

export function TextField({ label, hint, error, input: Input = TextInput, style, ...props }) {
  return (
    <View className="gap-1">
      <Typography variant="label">{label}</Typography>
      <Input
        aria-label={label}
        style={[INPUT_STYLE, { borderColor: error ? colors.danger : colors.outline }, style]}
        {...props}
      />
      {Boolean(error || hint) && (
        <Typography variant="note" {...(error && { tone: 'danger', role: 'alert' })}>
          {error || hint}
        </Typography>
      )}
    </View>
  );
}
