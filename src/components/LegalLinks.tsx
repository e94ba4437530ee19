import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { LEGAL_DOCUMENTS } from '@/strings/legalDocuments';
import { SPACING } from '@/theme/tokens';

import { Button } from './ui/Button';

export function LegalLinks() {
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {(['terms', 'privacy'] as const).map((documentName) => (
        <Button
          key={documentName}
          variant="text"
          label={LEGAL_DOCUMENTS[documentName].title}
          onPress={() => navigation.navigate('Legal', { documentName })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xxl,
  },
});
