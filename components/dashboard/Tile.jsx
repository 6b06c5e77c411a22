import { Pressable, View } from 'react-native';
import { changeSettings } from '../../commands/index.js';
import { useSettings } from '../../hooks/index.js';
import { formatNumber } from '../../utils/format.js';
import { MEASURES, otherUnit, unitOf } from '../../utils/units.js';
import { Icon } from '../Icon.jsx';
import { Typography } from '../Typography.jsx';

/** Filled when fresh and hollow when not, so that colour is not the only sign. */
function FreshnessDot({ isFresh }) {
  const look = isFresh ? 'border-icon bg-icon' : 'border-outline bg-line';
  return <View className={`h-3 w-3 rounded-full border-2 ${look}`} />;
}

/** A reading. A tap switches its unit, if it has two. `aside` takes the place of the icon. */
export function Tile({ title, measure, value, note, icon, isFresh, isSmall, aside }) {
  const settings = useSettings();
  const unit = unitOf(measure, settings);
  const number = formatNumber(value, unit);
  const hasTwoUnits = Boolean(MEASURES[measure].setting);
  const label = [`${title}: ${number} ${unit.symbol}`, note, isFresh ? 'live' : 'not live'];

  return (
    <View
      className={`flex-row overflow-hidden rounded-lg bg-page ${isSmall ? 'grow basis-32' : ''}`}
    >
      <Pressable
        role={hasTwoUnits ? 'button' : 'group'}
        aria-label={label.filter(Boolean).join(', ')}
        accessibilityHint={hasTwoUnits ? 'Switches the unit' : undefined}
        onPress={() => hasTwoUnits && changeSettings(otherUnit(measure, settings))}
        className={`flex-1 flex-row items-center gap-2 px-4 py-2.5 ${hasTwoUnits ? 'active:bg-line' : ''}`}
      >
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Typography variant={isSmall ? 'label' : 'heading'}>{title}</Typography>
            <FreshnessDot isFresh={isFresh} />
          </View>
          <View className="flex-row items-center">
            <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
              <Typography
                variant={isSmall || aside ? 'figure' : 'reading'}
                tone={isFresh ? 'ink' : 'muted'}
              >
                {number}
              </Typography>
              <Typography tone="muted">{unit.symbol}</Typography>
              {note && <Typography variant="caption">{note}</Typography>}
            </View>
            {isSmall && <Icon name={icon} />}
          </View>
        </View>
        {!isSmall && !aside && <Icon name={icon} size={40} />}
      </Pressable>
      {aside}
    </View>
  );
}
