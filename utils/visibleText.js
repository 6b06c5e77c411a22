// Spaces, controls, marks with no letter under them, joiners, fillers and the empty Braille cell.
const NOTHING_TO_SEE = /^[\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** A user's text without the spaces around it; empty if none of it would show. */
export const visibleText = (text) => (NOTHING_TO_SEE.test(text) ? '' : text.trim());
