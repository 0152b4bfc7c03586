// The scrolling part of a screen or a sheet. A press lands even while the keyboard is open.
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../../theme/metrics';
import { useBottomInset } from './useBottomInset';

export function ScrollBody({ contentStyle, children, ...props }) {
  const paddingBottom = useBottomInset() + space[12];
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space[16], paddingHorizontal: space[16], paddingTop: space[4] },
});
