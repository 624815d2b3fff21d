import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState, ErrorState, Screen, ScreenHeader, SearchField, spacing } from '../design';
import { HelpArticleList, HelpSkeleton, useHelpArticles } from '../help';

export function HelpScreen() {
  const { data: articles, error, refetch } = useHelpArticles();
  const [searchText, setSearchText] = useState('');

  function renderContent() {
    if (!articles) {
      return error ? (
        <ErrorState title="Couldn't load Help" error={error} onRetry={refetch} />
      ) : (
        <HelpSkeleton />
      );
    }
    if (articles.length === 0) {
      return <EmptyState icon={LifeBuoy} title="No articles yet" message="Check again later." />;
    }
    return (
      <>
        <SearchField
          label="Search help"
          value={searchText}
          onChangeText={setSearchText}
          style={styles.searchField}
        />
        <HelpArticleList articles={articles} searchText={searchText} />
      </>
    );
  }

  return <Screen header={<ScreenHeader title="Help" />}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
