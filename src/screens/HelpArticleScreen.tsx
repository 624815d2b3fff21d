import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  ErrorState,
  Screen,
  ScreenHeader,
  SectionLabel,
  spacing,
  Text,
} from '../design';
import { CATEGORY_TITLES, HelpSkeleton, useHelpArticles } from '../help';
import { Markdown } from '../markdown';
import type { ScreenProps } from '../navigation';

export function HelpArticleScreen({ navigation, route }: ScreenProps<'HelpArticle'>) {
  const { data: articles, error, isFetching, refetch } = useHelpArticles();
  const article = articles?.find(({ id }) => id === route.params.articleId);
  // Returns to the list if it is in the stack, and otherwise replaces this screen with it.
  const showAllArticles = () => navigation.popTo('Help');

  function renderContent() {
    if (article) {
      return (
        <ScrollView contentContainerStyle={styles.content}>
          <SectionLabel role={undefined} color="accent" style={styles.category}>
            {CATEGORY_TITLES[article.category]}
          </SectionLabel>
          <Text role="heading" variant="title" style={styles.title}>
            {article.title}
          </Text>
          <Markdown text={article.body} />
          <Button
            label="See all articles"
            variant="secondary"
            onPress={showAllArticles}
            style={styles.footerButton}
          />
        </ScrollView>
      );
    }
    if (isFetching) {
      return <HelpSkeleton />;
    }
    if (!articles) {
      return <ErrorState title="Couldn't load this article" error={error} onRetry={refetch} />;
    }
    return (
      <EmptyState
        icon={FileQuestion}
        tone="neutral"
        title="This article is no longer available"
        message="Another one may have your answer."
      >
        <Button label="See all articles" isPill onPress={showAllArticles} />
      </EmptyState>
    );
  }

  return <Screen header={<ScreenHeader title="Help" />}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  category: { paddingHorizontal: 0 },
  title: { marginBottom: spacing.lg },
  footerButton: { marginTop: spacing.xxl },
});
