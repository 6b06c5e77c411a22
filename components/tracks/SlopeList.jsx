import { useState } from 'react';
import { View } from 'react-native';
import { useSettings } from '../../hooks/index.js';
import { unitOf } from '../../utils/units.js';
import { Card } from '../Card.jsx';
import { PillButton } from '../PillButton.jsx';
import { Tappable } from '../Tappable.jsx';
import { Typography } from '../Typography.jsx';
import { slopeFigures, slopeName } from './slopeWords.js';

const FOLDED_COUNT = 6;

const Cells = ({ texts, variant }) =>
  texts.map((text, index) => (
    <Typography key={index} variant={variant} className="flex-1 text-right">
      {text}
    </Typography>
  ));

/** Each climb and run in order. A tap gives `onMark` its index. */
export function SlopeList({ slopes, onMark }) {
  const settings = useSettings();
  const [showsAll, setShowsAll] = useState(false);
  const symbol = (measure) => unitOf(measure, settings).symbol;
  const titles = [
    `Vertical\n${symbol('altitude')}`,
    `Dist.\n${symbol('distance')}`,
    'Moving\ntime',
    `Top\n${symbol('speed')}`,
  ];
  return (
    <Card title="Climbs and runs">
      <View>
        <View aria-hidden className="flex-row pb-1 pl-[72px]">
          <Cells variant="caption" texts={titles} />
        </View>
        {slopes.slice(0, showsAll ? undefined : FOLDED_COUNT).map((slope, index) => {
          const [name, figures] = [
            slopeName(slopes, index),
            Object.entries(slopeFigures(slope, settings)),
          ];
          return (
            <Tappable
              key={name}
              role="button"
              aria-label={[name, ...figures.map((figure) => figure.join(' '))].join(', ')}
              onPress={() => onMark(index)}
              className="min-h-12 flex-row items-center border-t border-line active:bg-brand-tint"
            >
              <Typography variant="label" className="min-w-[72px]">
                {name}
              </Typography>
              <Cells texts={figures.map(([, value]) => value.split(' ')[0])} />
            </Tappable>
          );
        })}
      </View>
      <Typography variant="note">Tap one to see it on the path and the chart.</Typography>
      {slopes.length > FOLDED_COUNT && (
        <PillButton
          label={showsAll ? 'Show fewer' : `Show all ${slopes.length}`}
          icon={showsAll ? 'chevron-up' : 'chevron-down'}
          look="quiet"
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Card>
  );
}
