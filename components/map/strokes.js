/** How a map's lines are drawn, from the bottom up. The path fades behind a marked stretch. */
export const strokesOf = ({ fadedLines, lines, markedLines }) => [
  { lines: fadedLines, color: 'outline', widthPx: 3 },
  { lines, color: markedLines ? 'outline' : 'track', widthPx: 3 },
  { lines: markedLines, color: 'track', widthPx: 6 },
];
