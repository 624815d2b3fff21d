import CircleStop from 'lucide-react-native/icons/circle-stop';
import Scissors from 'lucide-react-native/icons/scissors';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { getErrorCodeMessage, isInProgress, useIsOnline, type Message } from '../../api';
import { Banner, Icon, spacing, Text, type IconComponent } from '../../design';
import { HelpLink } from '../../help';
import type { Question } from '../messages/question';
import type { ThreadAction, ThreadActionHandler } from './threadActions';

/** The same question would fail in the same way, so these offer Edit instead of Retry. */
const PERMANENT_ERROR_CODES: Message['errorCode'][] = [
  'prompt_not_allowed',
  'content_filtered',
  'context_too_long',
];

interface AnswerNoticeProps {
  answer: Message;
  /** The question, if it can still be asked again. */
  replaceableQuestion: Question | null;
  onAction: ThreadActionHandler;
}

/** Says why an answer is incomplete, and offers Retry, Edit or Continue. */
export function AnswerNotice({
  answer,
  replaceableQuestion: question,
  onAction,
}: AnswerNoticeProps) {
  const isOnline = useIsOnline();
  const createAction = (label: string, action: ThreadAction | null) =>
    action && isOnline ? { label, onPress: () => onAction(action) } : undefined;

  if (isInProgress(answer)) {
    return !isOnline && <StatusLine icon={WifiOff} text="Continues when you're back online" />;
  }
  if (answer.status === 'failed') {
    const action = PERMANENT_ERROR_CODES.includes(answer.errorCode)
      ? createAction('Edit', question && { type: 'edit', question })
      : createAction('Retry', question && { type: 'retry', answer });
    return (
      <View>
        <Banner message={getErrorCodeMessage(answer.errorCode)} action={action} />
        <HelpLink
          articleId={answer.mode === 'image' ? 'image-problems' : 'failed-answer'}
          label="Get help"
          style={styles.helpLink}
        />
      </View>
    );
  }
  if (answer.status === 'stopped') {
    return <StatusLine icon={CircleStop} text="You stopped this answer" />;
  }
  return (
    answer.isTruncated && (
      <Banner
        tone="neutral"
        icon={Scissors}
        message="This answer was cut off."
        action={createAction('Continue', question && { type: 'continue', question })}
      />
    )
  );
}

function StatusLine({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <View style={styles.line}>
      <Icon icon={icon} color="textSubtle" size={16} />
      <Text variant="secondary" color="textSubtle" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  helpLink: { alignSelf: 'flex-start', marginStart: -spacing.sm, marginBottom: -spacing.sm },
});
