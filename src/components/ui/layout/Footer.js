// The foot of a screen or a sheet, which never scrolls away and is clear of the home indicator.
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme/metrics';
import { useBottomInset } from './useBottomInset';

export function Footer({ children }) {
  const paddingBottom = useBottomInset() + space[8];
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space[16], paddingTop: space[8] },
});
