import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { AdBanner } from '../../ads';
import { Button, createThemedStyles, IconButton, sizes, spacing, Spinner } from '../../design';
import type { Conversation } from '../useConversation';
import { AnswerRow } from './AnswerRow';
import { QuestionRow } from './QuestionRow';
import type { ThreadActionHandler } from './threadActions';
import type { ThreadRow } from './threadRows';
import { useThreadScroll } from './useThreadScroll';

/** The list opens at the end of its last row, however tall: the scroll view clamps the offset. */
const END_OF_ROW = { viewOffset: 100_000 };

interface ThreadProps {
  rows: ThreadRow[];
  conversation: Conversation;
  onAction: ThreadActionHandler;
}

export function Thread({ rows, conversation, onAction }: ThreadProps) {
  const styles = useStyles();
  const { history, stream, status, pendingQuestion } = conversation;
  const { isEndVisible, followTarget, listProps } = useThreadScroll();
  const [initialIndex] = useState(rows.length - 1);

  // Math steps are read from the first one. The list follows any other answer to its end.
  const lastAnswerRow = rows.filter(row => row.type === 'answer').at(-1);
  const answerKey = lastAnswerRow?.key;
  const isReadFromStart =
    lastAnswerRow?.question?.mode === 'math' && !pendingQuestion?.isContinuation;
  useEffect(() => {
    if (status === 'sending' && answerKey) {
      followTarget(isReadFromStart ? { answerKey } : 'end');
    }
  }, [status, answerKey, isReadFromStart, followTarget]);

  // The keys keep a recycled cell from showing another message's state, such as a hidden diff.
  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<ThreadRow>) => (
      <View key={row.key} style={styles.cell}>
        {row.type === 'question' && (
          <QuestionRow question={row.question} isEditable={row.isEditable} onAction={onAction} />
        )}
        {row.type === 'answer' && (
          <AnswerRow
            storedAnswer={row.answer}
            question={row.question}
            continuedAnswer={row.continuedAnswer}
            isLastTurn={row.isLastTurn}
            stream={stream}
            onAction={onAction}
          />
        )}
        {row.type === 'ad' && <AdBanner placement="thread" style={styles.ad} />}
      </View>
    ),
    [stream, onAction, styles]
  );

  return (
    <View style={styles.thread}>
      <FlashList
        {...listProps}
        testID="thread"
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        initialScrollIndex={initialIndex}
        initialScrollIndexParams={END_OF_ROW}
        onStartReached={history.loadEarlierPage}
        onStartReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          history.hasEarlierPage ? (
            <View style={styles.header}>
              {history.hasEarlierPageFailed ? (
                <Button
                  label="Load earlier messages"
                  variant="text"
                  isCompact
                  onPress={history.loadEarlierPage}
                />
              ) : (
                <Spinner label="Loading earlier messages" />
              )}
            </View>
          ) : null
        }
      />
      {!isEndVisible && (
        <IconButton
          icon={ArrowDown}
          label="Jump to latest"
          color="text"
          iconSize={sizes.icon}
          style={styles.jumpButton}
          onPress={() => followTarget('end')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  thread: { flex: 1, overflow: 'hidden' },
  cell: { paddingHorizontal: spacing.lg },
  header: { alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget },
  ad: { marginVertical: spacing.sm },
  jumpButton: {
    position: 'absolute',
    bottom: spacing.sm,
    // Clear of the answer's actions, so that a double tap cannot press Regenerate.
    end: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
}));
