import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, spacing, Text } from '../../design';
import { getLanguageName, LanguagePicker } from '../../languages';

interface TargetLanguageChipProps {
  code: string;
  recentCodes: string[];
  onSelect(code: string): void;
}

export function TargetLanguageChip({ code, recentCodes, onSelect }: TargetLanguageChipProps) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const name = getLanguageName(code);
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="secondary" color="textSubtle">
        Translate to
      </Text>
      <Chip
        label={name}
        aria-label={`Translate to ${name}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsPickerVisible(true)}
      />
      <LanguagePicker
        title="Translate to"
        isVisible={isPickerVisible}
        selectedCode={code}
        recentCodes={recentCodes}
        onSelect={onSelect}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
