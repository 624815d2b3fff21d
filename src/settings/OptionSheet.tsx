import { ListPanel, OptionRow, Sheet } from '../design';

export type Options<Value extends string> = Record<Value, { title: string; subtitle?: string }>;

interface OptionSheetProps<Value extends string> {
  title: string;
  options: Options<Value>;
  value: Value;
  isVisible: boolean;
  onSelect(value: Value): void;
  /** Also called after `onSelect`. */
  onDismiss(): void;
}

export function OptionSheet<Value extends string>({
  options,
  value: selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <ListPanel role="radiogroup" aria-label={sheetProps.title}>
        {(Object.keys(options) as Value[]).map(value => (
          <OptionRow
            key={value}
            {...options[value]}
            isSelected={value === selectedValue}
            onPress={() => {
              onSelect(value);
              sheetProps.onDismiss();
            }}
          />
        ))}
      </ListPanel>
    </Sheet>
  );
}
