import { Text } from '../../design';

interface LengthCounterProps {
  length: number;
  maxLength: number;
}

const VISIBLE_FROM_FRACTION = 0.9;

/** Appears near `maxLength`. Past it, says how much to remove: the field itself cuts nothing. */
export function LengthCounter({ length, maxLength }: LengthCounterProps) {
  if (length < maxLength * VISIBLE_FROM_FRACTION) {
    return null;
  }
  const count = `${length.toLocaleString()} / ${maxLength.toLocaleString()}`;
  const excess = length - maxLength;
  return excess > 0 ? (
    <Text role="alert" variant="captionStrong" color="danger" align="right">
      {`${count} · ${excess.toLocaleString()} over`}
    </Text>
  ) : (
    <Text variant="caption" color="textSubtle" align="right">
      {count}
    </Text>
  );
}
