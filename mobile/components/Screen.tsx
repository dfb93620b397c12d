import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useEffect, useRef } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../hooks/useAction';
import { useContentWidthStyle } from '../hooks/useSizes';
import { colors, spacing } from '../theme';
import { Column } from './Layout';
import { type HeaderProps, ScreenHeader } from './ScreenHeader';

/** The page background. Its content stays clear of the keyboard and of the side safe areas. */
export function Page({ children }: { children: ReactNode }) {
  const { left, right } = useSafeAreaInsets();
  return (
    <LinearGradient colors={[colors.pageTop, colors.pageBottom]} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { marginLeft: left, marginRight: right }]}
      >
        {children}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

/** The `contentContainerStyle` of a screen's scroll view or list. */
export function useScrollContentStyle(): StyleProp<ViewStyle> {
  return [
    styles.content,
    useContentWidthStyle(),
    { paddingBottom: spacing.card + useSafeAreaInsets().bottom },
  ];
}

/** Returns a pull-to-refresh control, or `undefined` without `onRefresh`. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const refresh = useAction(() => Promise.resolve(onRefresh?.()));
  return (
    onRefresh && (
      <RefreshControl refreshing={refresh.isRunning} onRefresh={refresh.run} colors={[colors.action]} />
    )
  );
}

export function ScreenFooter({ children, isTab }: { children: ReactNode; isTab?: boolean }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: isTab ? 0 : bottom }]}>
      <Column gap="small" style={[styles.footerContent, useContentWidthStyle()]}>
        {children}
      </Column>
    </View>
  );
}

interface Props extends HeaderProps {
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  /** The content scrolls back to the top whenever this changes. */
  scrollResetKey?: string;
}

/** A screen whose content scrolls. Screens with a long list compose `Page`, `ScreenHeader` and `PagedList` instead. */
export function Screen({ children, footer, onRefresh, scrollResetKey, ...header }: Props) {
  return (
    <Page>
      <ScreenHeader {...header} />
      <ScrollContent onRefresh={onRefresh} scrollResetKey={scrollResetKey}>
        {children}
      </ScrollContent>
      {footer ? <ScreenFooter isTab={header.isTab}>{footer}</ScreenFooter> : null}
    </Page>
  );
}

export function ScrollContent({
  children,
  onRefresh,
  scrollResetKey,
}: Pick<Props, 'children' | 'onRefresh' | 'scrollResetKey'>) {
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);
  return (
    <ScrollView
      {...SCROLL_PROPS}
      ref={scrollViewRef}
      contentContainerStyle={useScrollContentStyle()}
      refreshControl={useRefreshControl(onRefresh)}
    >
      {children}
    </ScrollView>
  );
}

/** `tabIndex` lets a keyboard scroll a region that contains no control. */
export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
} as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.small, gap: spacing.gap },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.track },
  footerContent: { paddingHorizontal: spacing.gutter, paddingVertical: 10 },
});
