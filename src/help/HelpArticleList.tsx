import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, ListPanel, ListRow, SectionLabel, spacing } from '../design';
import { useAppNavigation } from '../navigation';
import { CATEGORY_TITLES, type HelpArticle } from './helpArticles';
import { searchArticles } from './searchArticles';

interface HelpArticleListProps {
  articles: HelpArticle[];
  searchText: string;
}

export function HelpArticleList({ articles, searchText }: HelpArticleListProps) {
  const navigation = useAppNavigation();
  const matches = searchArticles(articles, searchText);
  const sections = Object.entries(CATEGORY_TITLES)
    .map(([category, title]) => ({
      title,
      rows: matches.filter(({ article }) => article.category === category),
    }))
    .filter(({ rows }) => rows.length > 0);

  if (sections.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No articles found"
        message="Try one or two words, such as “photo” or “password”."
      />
    );
  }
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {sections.map(({ title, rows }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <ListPanel>
            {rows.map(({ article, excerpt }) => (
              <ListRow
                key={article.id}
                title={article.title}
                subtitle={excerpt}
                onPress={() => navigation.navigate('HelpArticle', { articleId: article.id })}
              />
            ))}
          </ListPanel>
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
