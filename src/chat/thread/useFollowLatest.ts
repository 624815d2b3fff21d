import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewInstance } from 'react-native';

/** Scroll offsets are fractional, so the bottom is never reached exactly. */
const BOTTOM_TOLERANCE = 4;
/** A reader who scrolls down to within this distance of a growing list has caught up. */
const CATCH_UP_DISTANCE = 64;

/** Keeps a list at its end while content arrives, until the reader scrolls up. */
export function useFollowLatest<Row>() {
  const listRef = useRef<FlashListRef<Row>>(null);
  const scroll = useRef({ offset: 0, maxOffset: 0, isFollowing: true, isDragging: false });
  const [isFollowing, setIsFollowing] = useState(true);

  const updateFollowing = useCallback((value: boolean) => {
    scroll.current.isFollowing = value;
    setIsFollowing(value);
  }, []);

  const scrollIfFollowing = useCallback(() => {
    if (scroll.current.isFollowing && !scroll.current.isDragging) {
      // FlashList's own `scrollToEnd` takes several frames, which is too slow for a stream.
      const scrollView =
        listRef.current?.getNativeScrollRef() as unknown as ScrollViewInstance | null;
      scrollView?.scrollToEnd({ animated: false });
    }
  }, []);

  const jumpToLatest = useCallback(() => {
    updateFollowing(true);
    scrollIfFollowing();
  }, [updateFollowing, scrollIfFollowing]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.y;
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const distance = maxOffset - offset;
    const movement = offset - scroll.current.offset;
    // When the content shrinks, the offset decreases by as much without the reader's doing.
    const shrinkage = Math.max(scroll.current.maxOffset - maxOffset, 0);
    Object.assign(scroll.current, { offset, maxOffset });

    if (distance <= (movement > 0 ? CATCH_UP_DISTANCE : BOTTOM_TOLERANCE)) {
      updateFollowing(true);
    } else if (movement + shrinkage < -1) {
      updateFollowing(false);
    }
  }

  return {
    isFollowing,
    jumpToLatest,
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      onScrollBeginDrag: () => void (scroll.current.isDragging = true),
      onScrollEndDrag: () => void (scroll.current.isDragging = false),
      onContentSizeChange: scrollIfFollowing,
      // The keyboard and a growing composer shrink the list.
      onLayout: scrollIfFollowing,
    },
  };
}
