import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { EmptyState, OptionRow, SearchField, SectionLabel, Sheet, sizes, spacing } from '../design';
import { getLanguages, LANGUAGES, searchLanguages } from './languages';

const COMMON_CODES = ['en', 'es', 'fr', 'de', 'pt', 'zh', 'ar', 'hi'];
/** Keeps a right-to-left name aligned with the English name above it. */
const LEFT_TO_RIGHT_MARK = '\u200e';

interface LanguageListProps {
  selectedCode: string | null;
  /** Listed first, in this order. */
  recentCodes?: readonly string[];
  onSelect(code: string): void;
}

interface LanguagePickerProps extends LanguageListProps {
  title: string;
  isVisible: boolean;
  /** Also called after `onSelect`. */
  onDismiss(): void;
}

export function LanguagePicker({
  title,
  isVisible,
  onDismiss,
  onSelect,
  ...listProps
}: LanguagePickerProps) {
  function selectLanguage(code: string) {
    onSelect(code);
    onDismiss();
  }

  return (
    <Sheet title={title} isVisible={isVisible} onDismiss={onDismiss} isFullHeight>
      <LanguageList {...listProps} onSelect={selectLanguage} />
    </Sheet>
  );
}

function LanguageList({ selectedCode, recentCodes = [], onSelect }: LanguageListProps) {
  const [query, setQuery] = useState('');
  const sections = (
    query.trim()
      ? [{ key: 'Results', data: searchLanguages(query) }]
      : createSections(selectedCode, recentCodes)
  ).filter(({ data }) => data.length > 0);

  return (
    <>
      <SearchField label="Search languages" value={query} onChangeText={setQuery} />
      {sections.length === 0 ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No language found"
          message="Try its name in English or in the language itself."
        />
      ) : (
        <SectionList
          sections={sections}
          keyExtractor={({ code }) => code}
          initialNumToRender={20}
          stickySectionHeadersEnabled={false}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
          renderSectionHeader={({ section }) => (
            <SectionLabel style={styles.sectionLabel}>{section.key}</SectionLabel>
          )}
          renderItem={({ item: { code, name, nativeName } }) => (
            <OptionRow
              title={name}
              subtitle={nativeName === name ? undefined : LEFT_TO_RIGHT_MARK + nativeName}
              isSelected={code === selectedCode}
              onPress={() => onSelect(code)}
            />
          )}
        />
      )}
    </>
  );
}

/** Each language appears once. The selected one is always near the top. */
function createSections(selectedCode: string | null, recentCodes: readonly string[]) {
  const candidateCodes = new Set(selectedCode ? [selectedCode, ...COMMON_CODES] : COMMON_CODES);
  const suggestedCodes = [...candidateCodes].filter(code => !recentCodes.includes(code));
  const listedCodes = [...recentCodes, ...suggestedCodes];
  return [
    { key: 'Recent', data: getLanguages(recentCodes) },
    { key: 'Suggested', data: getLanguages(suggestedCodes) },
    {
      key: 'More languages',
      data: LANGUAGES.filter(({ code }) => !listedCodes.includes(code)),
    },
  ];
}

const styles = StyleSheet.create({
  // Cancels the rows' padding, so that their text aligns with the search field.
  list: { marginHorizontal: -sizes.rowPadding },
  sectionLabel: {
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: sizes.rowPadding,
  },
});
