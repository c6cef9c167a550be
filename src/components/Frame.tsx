import type {PropsWithChildren, Ref} from 'react';
import {
  FlatList,
  type FlatListProps,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../contexts/ThemeContext';
import {CONTENT_WIDTH, space} from '../theme/metrics';
import {Gradient} from './Gradient';
import {Header, type HeaderProps} from './Header';
import {Fill} from './layout';
import {ToolBar} from './ToolBar';
import {useOverflowDivider} from './useOverflowDivider';

/** The gradient, with content kept clear of system bars and the keyboard. */
export function Backdrop({children}: PropsWithChildren) {
  const {colors} = useTheme();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingHorizontal: Math.max(left, right),
  };
  return (
    <Fill style={{backgroundColor: colors.gradientStart}}>
      <Gradient colors={colors} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so that inset is not needed twice.
        keyboardVerticalOffset={-bottom}
        style={styles.column}>
        <Fill style={safeArea}>{children}</Fill>
      </KeyboardAvoidingView>
    </Fill>
  );
}

export function Frame({
  toolBar,
  children,
  ...header
}: PropsWithChildren<HeaderProps & {toolBar?: boolean}>) {
  return (
    <Backdrop>
      <Header {...header} />
      <Fill>{children}</Fill>
      {toolBar && <ToolBar />}
    </Backdrop>
  );
}

export function Body({
  ref,
  children,
}: PropsWithChildren<{ref?: Ref<ScrollView>}>) {
  const dividerProps = useOverflowDivider();
  return (
    <ScrollView
      {...dividerProps}
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

export function ListBody<Item>(props: FlatListProps<Item>) {
  const dividerProps = useOverflowDivider();
  return (
    <FlatList
      {...dividerProps}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      contentContainerStyle={[styles.body, styles.list]}
      {...props}
    />
  );
}

/** Stays in place above or below the body, and clear of the keyboard. */
export const Pinned = ({children}: PropsWithChildren) => (
  <View style={styles.pinned}>{children}</View>
);

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
  },
  body: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  list: {gap: space.sm},
  pinned: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
