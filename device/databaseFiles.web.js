// In a browser only SQLite can reach its files.
export const isMissing = () => false;
export const readStart = () => null;
