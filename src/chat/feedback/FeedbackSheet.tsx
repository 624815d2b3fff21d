import { useMutation } from '@tanstack/react-query';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Meh from 'lucide-react-native/icons/meh';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { getErrorMessage, type Message } from '../../api';
import {
  Banner,
  Button,
  ListPanel,
  ListRow,
  Sheet,
  Spinner,
  Text,
  TextField,
  useToast,
} from '../../design';
import { useFeedback, type FeedbackDetails } from './useFeedback';

const MAX_COMMENT_LENGTH = 500;

/** Each of these is sent with one press. "Other" asks for a comment first. */
const REASONS = [
  { reason: 'incorrect', title: 'Incorrect', icon: CircleX },
  { reason: 'not_helpful', title: 'Not helpful', icon: Meh },
  { reason: 'offensive', title: 'Offensive or harmful', icon: ShieldAlert },
] as const;

interface FeedbackSheetProps {
  /** The sheet is visible while this is not null. */
  answer: Message | null;
  onDismiss(): void;
}

/** Asks for the optional reason of a thumbs down that has already been recorded. */
export function FeedbackSheet({ answer, onDismiss }: FeedbackSheetProps) {
  const { showToast } = useToast();
  const { sendFeedback } = useFeedback();
  // By answer id, so that a comment is still there after an accidental dismissal.
  const [comments, setComments] = useState<Record<string, string>>({});
  const { mutate, variables, isPending, error, reset } = useMutation({
    mutationFn: async (details: FeedbackDetails) => answer && sendFeedback(answer, details),
    onSuccess() {
      showToast('Thanks for your feedback');
      onDismiss();
    },
  });

  const comment = answer ? comments[answer.id] : undefined;
  const length = countGraphemes(comment ?? '');
  const isTooLong = length > MAX_COMMENT_LENGTH;
  const setComment = (text: string) => answer && setComments({ ...comments, [answer.id]: text });
  const sendReason = (reason: FeedbackDetails['reason']) =>
    mutate({ reason, comment: comment?.trim() || null });

  return (
    <Sheet
      title="What went wrong?"
      isVisible={answer !== null}
      onDismiss={onDismiss}
      onClosed={reset}
      footer={
        comment !== undefined && (
          <Button
            label="Send feedback"
            isLoading={isPending && variables.reason === 'other'}
            isDisabled={isTooLong}
            onPress={() => sendReason('other')}
          />
        )
      }
    >
      <Text variant="secondary" color="textMuted">
        A reason is optional. Our team reviews this answer and its question.
      </Text>
      {error && <Banner isAnnounced message={getErrorMessage(error)} />}
      <ListPanel>
        {REASONS.map(({ reason, title, icon }) => (
          <ListRow
            key={reason}
            title={title}
            icon={icon}
            trailing={isPending && variables.reason === reason ? <Spinner /> : null}
            isDisabled={isPending || isTooLong}
            onPress={() => sendReason(reason)}
          />
        ))}
        {comment === undefined && (
          <ListRow title="Other" icon={Ellipsis} onPress={() => setComment('')} />
        )}
      </ListPanel>
      {comment !== undefined && (
        <TextField
          label="Other"
          placeholder="Tell us what went wrong"
          value={comment}
          multiline
          autoFocus
          hint={`${length}/${MAX_COMMENT_LENGTH}`}
          error={
            isTooLong
              ? `Use up to ${MAX_COMMENT_LENGTH} characters. This has ${length}.`
              : undefined
          }
          onChangeText={setComment}
        />
      )}
    </Sheet>
  );
}
