import { View } from 'react-native';
import { answerQuestion } from '../../commands/index.js';
import { useWording } from '../../hooks/index.js';
import { Notice } from '../Notice.jsx';
import { PillButton } from '../PillButton.jsx';

/** What only the user can know, answered with one tap. */
export function Question({ question }) {
  const { title, body, answers } = useWording().question(question);
  return (
    <Notice icon="help-circle" title={title} text={body}>
      <View className="flex-row flex-wrap gap-3">
        <PillButton label={answers.yes} className="grow" onPress={() => answerQuestion(true)} />
        <PillButton label={answers.no} className="grow" onPress={() => answerQuestion(false)} />
      </View>
    </Notice>
  );
}
