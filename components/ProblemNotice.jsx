import { Notice } from './Notice.jsx';
import { PillButton } from './PillButton.jsx';

/** A missing permission, and the button that leads to it. */
export function ProblemNotice({ message, text, action, fix }) {
  return (
    <Notice title={message} text={text}>
      <PillButton label={action} icon="settings" onPress={fix} />
    </Notice>
  );
}
