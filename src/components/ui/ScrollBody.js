// The scrolling part of a screen or a sheet. A press lands even while the keyboard is open.
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { useBottomClearance } from './useBottomClearance';

export function ScrollBody({ contentStyle, children }) {
  const paddingBottom = useBottomClearance() + space.snug;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.base, paddingHorizontal: space.base, paddingTop: space.hair },
});
