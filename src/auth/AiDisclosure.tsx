import { StyleSheet, View } from 'react-native';

import { Button, spacing, Text } from '../design';
import { HelpLink } from '../help';
import { useAppNavigation } from '../navigation';

/** Shown wherever an account can be created, before any question leaves the device. */
export function AiDisclosure() {
  const navigation = useAppNavigation();
  return (
    <View>
      <Text variant="caption" color="textSubtle" align="center">
        By continuing, you agree that your questions, photos and recordings are sent to an AI model
        to be answered.
      </Text>
      <View style={styles.links}>
        <HelpLink articleId="privacy" label="Privacy" />
        <Button variant="text" isCompact label="Help" onPress={() => navigation.navigate('Help')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
