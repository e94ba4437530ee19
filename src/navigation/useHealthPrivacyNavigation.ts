import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

/** Health Connect requires the app to show its privacy policy when asked. */
export function useHealthPrivacyNavigation(): void {
  const { health } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      health.subscribeToPrivacyPolicyRequests(() =>
        navigation.navigate('Legal', { documentName: 'privacy' }),
      ),
    [health, navigation],
  );
}
