import { View } from 'react-native';
import { useReadout } from '../../hooks/index.js';
import { Icon, Tappable, Typography } from '../index.js';
import { FreshnessDot } from './FreshnessDot.jsx';

/** A reading on a card. A small one has no room for its icon. Other props are `useReadout`'s. */
export function Tile({ icon, isSmall, aside, ...source }) {
  const { digits, symbol, isFresh, control } = useReadout(source);
  return (
    <View className={`flex-row overflow-hidden rounded-lg bg-page ${isSmall ? 'flex-1' : ''}`}>
      <Tappable {...control} className="flex-1 flex-row items-center px-4 py-2 active:bg-line">
        <View className="flex-1 self-start">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Typography variant={isSmall ? 'label' : 'heading'}>{source.title}</Typography>
            <FreshnessDot isFresh={isFresh} />
          </View>
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Typography
              variant={isSmall || aside ? 'figure' : 'reading'}
              tone={isFresh ? 'ink' : 'muted'}
            >
              {digits}
            </Typography>
            <Typography variant={isSmall ? 'note' : 'body'} tone="muted">
              {symbol}
            </Typography>
            {source.note && !isSmall && (
              <Typography variant="note" className="pl-1">
                {source.note}
              </Typography>
            )}
          </View>
          {source.note && isSmall && <Typography variant="caption">{source.note}</Typography>}
        </View>
        {icon && !isSmall && <Icon name={icon} size={44} />}
      </Tappable>
      {aside}
    </View>
  );
}
