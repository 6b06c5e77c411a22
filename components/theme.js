import theme from './theme.json' with { type: 'json' };

// Tailwind's tokens, for the props that take no class.
export const { colors, fonts } = theme;
