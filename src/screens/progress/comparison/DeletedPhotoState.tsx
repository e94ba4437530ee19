import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** For a screen lower in the stack whose photo was removed from a screen above it. */
export function DeletedPhotoState({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="image-outline"
        title="Photo removed"
        message="A photo shown here is no longer in your log."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
