import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup, spacing } from '../design';

interface ImagePlaceholderProps {
  /** The accessible name. */
  label: string;
  /** Centred over the placeholder; it does not pulse, so it stays legible. */
  children?: ReactNode;
}

/** Fills its parent until an image is ready. */
export function ImagePlaceholder({ label, children }: ImagePlaceholderProps) {
  return (
    <>
      <SkeletonGroup label={label} style={StyleSheet.absoluteFill}>
        <Skeleton height="100%" radius={0} />
      </SkeletonGroup>
      <View aria-hidden style={styles.content}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'none',
  },
});
