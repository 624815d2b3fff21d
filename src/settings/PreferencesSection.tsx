import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useState } from 'react';

import type { User } from '../api';
import {
  ListPanel,
  ListRow,
  SectionLabel,
  useThemePreference,
  type ThemePreference,
} from '../design';
import { getLanguageName, LanguagePicker } from '../languages';
import { AboutYouSheet } from './AboutYouSheet';
import { OptionSheet, type Options } from './OptionSheet';
import { useOptimisticUser } from './useUpdateAccount';

const EXPLANATION_LEVELS: Options<User['explanationLevel']> = {
  simple: { title: 'Simple', subtitle: 'Everyday words and small steps' },
  standard: { title: 'Standard', subtitle: 'Clear and complete, without extras' },
  expert: { title: 'Expert', subtitle: 'Technical terms, and no basics' },
};

const THEMES: Options<ThemePreference> = {
  system: { title: 'System', subtitle: 'Matches your phone' },
  light: { title: 'Light' },
  dark: { title: 'Dark' },
};

type SheetName = 'language' | 'explanations' | 'about' | 'theme';

export function PreferencesSection() {
  const [user, updateUser] = useOptimisticUser();
  const { preference: theme, setPreference: setTheme } = useThemePreference();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const getSheetProps = (name: SheetName) => ({
    isVisible: openSheet === name,
    onDismiss: () => setOpenSheet(null),
  });

  return (
    <>
      <SectionLabel>Answers and appearance</SectionLabel>
      <ListPanel>
        <ListRow
          icon={Languages}
          title="Answer language"
          value={getLanguageName(user.answerLanguage)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={GraduationCap}
          title="Explanations"
          value={EXPLANATION_LEVELS[user.explanationLevel].title}
          onPress={() => setOpenSheet('explanations')}
        />
        <ListRow
          icon={UserPen}
          title="About you"
          value={user.aboutText ? 'Added' : 'Not set'}
          onPress={() => setOpenSheet('about')}
        />
        <ListRow
          icon={SunMoon}
          title="Theme"
          value={THEMES[theme].title}
          onPress={() => setOpenSheet('theme')}
        />
      </ListPanel>

      <LanguagePicker
        {...getSheetProps('language')}
        title="Answer language"
        selectedCode={user.answerLanguage}
        onSelect={answerLanguage => updateUser({ answerLanguage })}
      />
      <OptionSheet
        {...getSheetProps('explanations')}
        title="Explanations"
        options={EXPLANATION_LEVELS}
        value={user.explanationLevel}
        onSelect={explanationLevel => updateUser({ explanationLevel })}
      />
      <AboutYouSheet {...getSheetProps('about')} />
      <OptionSheet
        {...getSheetProps('theme')}
        title="Theme"
        options={THEMES}
        value={theme}
        onSelect={setTheme}
      />
    </>
  );
}
