import { View } from 'react-native';
import { answerHeight } from '../../commands/index.js';
import { PillButton } from '../PillButton.jsx';

/** One tap says whether the phone is as high as it was. */
export function HeightButtons({ same, other, look, className = '' }) {
  return (
    <View className={`flex-row flex-wrap gap-2 ${className}`}>
      <PillButton label={other} look={look} className="grow" onPress={() => answerHeight(false)} />
      <PillButton label={same} look={look} className="grow" onPress={() => answerHeight(true)} />
    </View>
  );
}
