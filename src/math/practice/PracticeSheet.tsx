import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { queryKeys, useApi } from '../../api';
import { ErrorState, radii, Sheet, sizes, Skeleton, SkeletonGroup, spacing } from '../../design';
import { Exercise } from './Exercise';

interface PracticeSheetProps {
  /** The solved answer to practise, or null to hide the sheet. */
  messageId: string | null;
  onDismiss(): void;
}

/** Sets a problem like one that was solved, and has the solver check the user's answer. */
export function PracticeSheet({ messageId, onDismiss }: PracticeSheetProps) {
  return (
    <Sheet title="Practice" isVisible={messageId !== null} onDismiss={onDismiss}>
      {messageId !== null && <PracticeContent messageId={messageId} />}
    </Sheet>
  );
}

function PracticeContent({ messageId }: { messageId: string }) {
  const api = useApi();
  // Each request makes a new problem, so only the user may start another one.
  const {
    data: problem,
    dataUpdatedAt,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: queryKeys.practiceProblem(messageId),
    queryFn: () =>
      api.post('/messages/{message_id}/practice', { params: { path: { message_id: messageId } } }),
    staleTime: 'static',
    gcTime: 0,
  });

  if (isFetching) {
    return (
      <SkeletonGroup label="Preparing a problem" style={styles.skeleton}>
        <Skeleton height={88} radius={radii.panel} />
        <Skeleton height={sizes.control} radius={radii.control} />
        <Skeleton height={sizes.control} radius={radii.control} />
      </SkeletonGroup>
    );
  }
  if (error || !problem) {
    return (
      <ErrorState title="Couldn't get a problem" error={error} onRetry={() => void refetch()} />
    );
  }
  return <Exercise key={dataUpdatedAt} problem={problem} onNext={() => void refetch()} />;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
