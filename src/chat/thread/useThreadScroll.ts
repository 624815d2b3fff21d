import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollViewInstance,
} from 'react-native';

import type { ThreadRow } from './threadRows';

/** Scroll offsets are fractional, so a position is never reached exactly. */
const OFFSET_TOLERANCE = 4;
/** A reader within this distance of the end of a growing list has caught up. */
const CATCH_UP_DISTANCE = 64;
/** How much of the list's height the question above a long answer may take. */
const MAX_QUESTION_FRACTION = 0.25;

/** What the list keeps in view as content arrives. Null once the reader has scrolled away. */
type ScrollTarget = 'end' | { answerKey: string } | null;

/** Follows a new answer until its start reaches the top, or follows the end of the list. */
export function useThreadScroll() {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const target = useRef<ScrollTarget>('end');
  const scroll = useRef({ offset: 0, maxOffset: 0, isDragging: false });
  const heights = useRef({ content: 0, viewport: 0 });
  const [isEndVisible, setIsEndVisible] = useState(true);

  const scrollToTarget = useCallback(() => {
    const list = listRef.current;
    if (!list || !target.current || scroll.current.isDragging) {
      return;
    }
    const targetOffset = getTargetOffset(list, target.current);
    // FlashList's own scroll methods take several frames, which is too slow for a stream.
    const scrollView = list.getNativeScrollRef() as unknown as ScrollViewInstance | null;
    if (targetOffset === Infinity) {
      scrollView?.scrollToEnd({ animated: false });
    } else {
      scrollView?.scrollTo({ y: targetOffset, animated: false });
    }
    const { content, viewport } = heights.current;
    setIsEndVisible(content - viewport - targetOffset <= CATCH_UP_DISTANCE);
  }, []);

  const followTarget = useCallback(
    (nextTarget: NonNullable<ScrollTarget>) => {
      target.current = nextTarget;
      scrollToTarget();
    },
    [scrollToTarget]
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // On iOS the offset is negative during a bounce.
    const offset = Math.max(contentOffset.y, 0);
    const maxOffset = Math.max(contentSize.height - layoutMeasurement.height, 0);
    const movement = offset - scroll.current.offset;
    // When the content shrinks, the offset decreases although the reader has not scrolled.
    const hasShrunk = maxOffset < scroll.current.maxOffset;
    Object.assign(scroll.current, { offset, maxOffset });

    if (target.current && listRef.current) {
      const targetOffset = Math.min(getTargetOffset(listRef.current, target.current), maxOffset);
      const hasScrolledUp = !hasShrunk && movement < -1 && offset < targetOffset - OFFSET_TOLERANCE;
      const hasScrolledPast = movement > 0 && offset > targetOffset + OFFSET_TOLERANCE;
      if (!hasScrolledUp && !hasScrolledPast) {
        return;
      }
    }
    const isAtEnd = maxOffset - offset <= (movement > 0 ? CATCH_UP_DISTANCE : OFFSET_TOLERANCE);
    target.current = isAtEnd ? 'end' : null;
    setIsEndVisible(isAtEnd);
  }

  return {
    isEndVisible,
    followTarget,
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      onScrollBeginDrag: () => void (scroll.current.isDragging = true),
      onScrollEndDrag: () => void (scroll.current.isDragging = false),
      onContentSizeChange(_width: number, height: number) {
        heights.current.content = height;
        scrollToTarget();
      },
      // The keyboard and a growing composer shrink the list.
      onLayout({ nativeEvent }: LayoutChangeEvent) {
        heights.current.viewport = nativeEvent.layout.height;
        scrollToTarget();
      },
    },
  };
}

/** Infinity stands for the end, also when the answer has gone because its send failed. */
function getTargetOffset(list: FlashListRef<ThreadRow>, target: NonNullable<ScrollTarget>): number {
  const rows = list.props.data ?? [];
  const index = target === 'end' ? -1 : rows.findIndex(({ key }) => key === target.answerKey);
  const answerTop = list.getLayout(index)?.y;
  if (answerTop === undefined) {
    return Infinity;
  }
  const questionHeight = Math.min(
    list.getLayout(index - 1)?.height ?? 0,
    list.getWindowSize().height * MAX_QUESTION_FRACTION
  );
  return list.getFirstItemOffset() + answerTop - questionHeight;
}
