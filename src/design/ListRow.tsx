import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Icon, type IconComponent } from './Icon';
import { useIsLargeText } from './largeText';
import { Text } from './Text';
import { useTheme } from './theme';
import { sizes, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
}

interface ListRowProps extends RowContentProps, Omit<TouchableProps, 'children' | 'disabled'> {
  /** Shown before the text, such as an IconTile. It makes the title bold. */
  leading?: ReactNode;
  value?: string;
  /** Shown after the text. A pressable row defaults to a chevron; pass null for nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  isDestructive = false,
  isDisabled = false,
  style,
  ...props
}: ListRowProps) {
  const isValueStacked = useIsLargeText() && subtitle === undefined;
  const secondLine = isValueStacked ? value : subtitle;
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textMuted'} />}
      <View style={styles.text}>
        <Text variant={leading ? 'rowStrong' : 'row'} color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {secondLine !== undefined && (
          <Text variant="secondary" color="textSubtle">
            {secondLine}
          </Text>
        )}
      </View>
      {value !== undefined && !isValueStacked && (
        <Text variant="secondary" color="textSubtle" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined && props.onPress ? (
        <Icon icon={ChevronRight} color="textSubtle" size={18} />
      ) : (
        trailing
      )}
    </>
  );

  if (!props.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      disabled={isDisabled}
      style={[styles.row, isDisabled && styles.disabled, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange(value: boolean): void;
}

/** The whole row is the touch target. Screen readers and keyboards reach the switch itself. */
export function SwitchRow({ value, onValueChange, ...content }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onValueChange(!value)}>
      <ListRow
        {...content}
        trailing={
          <Switch
            aria-label={content.title}
            value={value}
            onValueChange={onValueChange}
            trackColor={{ true: colors.accentTrack, false: colors.border }}
          />
        }
      />
    </Pressable>
  );
}

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  onPress(): void;
}

/** A radio button as a row. Put the rows in a view with `role="radiogroup"`. */
export function OptionRow({ isSelected, onPress, ...props }: OptionRowProps) {
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      trailing={
        <View style={styles.checkmark}>{isSelected && <Icon icon={Check} color="accent" />}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: 0.45 },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
  checkmark: { width: sizes.icon },
});
