import { View } from 'react-native';
import { answerHeight } from '../../commands/index.js';
import { PillButton } from '../index.js';

/** One tap says whether the phone is as high as it was. */
export function HeightButtons({ same, other, look, className = '' }) {
  return (
    <View className={`flex-row flex-wrap gap-2 ${className}`}>
      <PillButton label={other} look={look} onPress={() => answerHeight(false)} />
      <PillButton label={same} look={look} onPress={() => answerHeight(true)} />
    </View>
  );
}
