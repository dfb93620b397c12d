import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { useAppSelector } from '../store/hooks';
import { cardShadow, radii } from '../theme';
import { Banner } from './Banner';

const DURATION_MS = 4000;

const TOAST_RENDERERS = {
  success: ({ text1 }: { text1: string }) => (
    <View style={styles.toast}>
      <Banner tone="good" message={text1} />
    </View>
  ),
};

/** Loaded on the first toast, because the library imports ten icon families. */
export function ToastHost() {
  const toast = useAppSelector((state) => state.toast);
  const { top } = useSafeAreaInsets();
  useEffect(() => Toast.show({ type: 'success', text1: toast.text }), [toast]);
  return (
    <ToastManager useModal={false} duration={DURATION_MS} topOffset={top + 72} config={TOAST_RENDERERS} />
  );
}

const styles = StyleSheet.create({
  toast: { width: 320, borderRadius: radii.control, boxShadow: cardShadow },
});
