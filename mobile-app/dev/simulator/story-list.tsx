import { StyleSheet, View } from 'react-native';
import { List, Text } from 'react-native-paper';
import { restartIntoStory } from './play-story';
import { STORIES } from './stories';

export function StoryList() {
  return (
    <View>
      <Text variant="labelLarge">Stories</Text>
      <Text variant="bodySmall">
        Each replaces all but your settings with several days of a trip.
      </Text>
      {Object.values(STORIES).map((story) => (
        <List.Item
          key={story.title}
          title={story.title}
          description={story.stop.caption}
          accessibilityLabel={story.title}
          left={({ color }) => <List.Icon icon="play-circle-outline" color={color} />}
          onPress={() => void restartIntoStory(story)}
          style={styles.story}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  story: { paddingVertical: 0, paddingRight: 0 },
});
