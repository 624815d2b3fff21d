import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { AdBanner } from '../ads';
import { IconButton, Screen, ScreenHeader, SearchField, spacing } from '../design';
import {
  ChatActions,
  ChatHistory,
  ChatSearchResults,
  MAX_QUERY_LENGTH,
  useChatActions,
  useChatHistory,
} from '../history';
import type { ScreenProps } from '../navigation';
import { collapseWhitespace } from '../text';

export function ChatListScreen({ navigation }: ScreenProps<'ChatList'>) {
  const list = useChatHistory();
  const actions = useChatActions();
  const [typedText, setTypedText] = useState('');
  const searchText = collapseWhitespace(typedText);
  const isSearchable = list.query.isPending || list.chats.length > 0 || typedText !== '';

  return (
    <Screen
      header={
        <ScreenHeader
          variant="large"
          title="Chats"
          actions={
            <IconButton
              icon={Settings}
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }
    >
      {isSearchable && (
        <SearchField
          label="Search chats"
          value={typedText}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setTypedText}
          style={styles.searchField}
        />
      )}
      <View style={styles.content}>
        {searchText ? (
          <ChatSearchResults
            searchText={searchText}
            cachedChats={list.chats}
            onAction={actions.startAction}
          />
        ) : (
          <ChatHistory
            list={list}
            onAction={actions.startAction}
            onNewChat={() => navigation.navigate('Chat', { chatId: createUuid(), isNew: true })}
          />
        )}
      </View>
      <AdBanner placement="list" style={styles.ad} />
      <ChatActions actions={actions} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  content: { flex: 1 },
  ad: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
});
