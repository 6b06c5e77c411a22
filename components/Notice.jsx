import { View } from 'react-native';
import { Message } from './Message.jsx';

/** Something the user should know, with room below for what to do about it. */
export function Notice({ title, text, icon = 'alert-triangle', children }) {
  return (
    <View role="alert" aria-live="polite" className="gap-3 rounded-lg bg-caution p-3">
      <Message icon={icon} title={title} text={text} />
      {children}
    </View>
  );
}
