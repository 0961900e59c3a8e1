import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useCallback, useContext, useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { focusHeading } from './focusHeading';
import { FormScroll } from './FormScroll';
import { PageTitle } from './PageTitle';
import { noteTap, raiseTapShield } from './TapShield';
import { makeStyles, size, useIsWide } from './theme';
import { useToastArea } from './toast';
import { TopBar, type TopBarProps } from './TopBar';
import { useIsInFront } from './useIsInFront';

interface Props extends TopBarProps {
  /** Turn off when the body is a list that scrolls by itself. Give that list `listProps`. */
  scroll?: boolean;
  /** Room for two columns on a wide window. */
  wide?: boolean;
  /** Stays in view, above the keyboard. For the main button. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** With `onBack` or `onClose` the title sits in a compact bar. Without, it is a tab's large title. */
export function Screen({ scroll = true, wide, footer, children, ...bar }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const aboveTabBar = !useIsWide() && inTabs;
  const root = useRef<View>(null);
  const body = useRef<View>(null);
  const inFront = useIsInFront();
  const setToastArea = useToastArea();

  const placeToasts = useCallback(() => {
    if (!inFront) return;
    body.current?.measureInWindow((left, top, width, height) => {
      if (height > 0) setToastArea({ left, width, height: top + height });
    });
  }, [inFront, setToastArea]);

  useEffect(placeToasts, [placeToasts]);
  useLayoutEffect(raiseTapShield, [inFront, bar.title]);
  useEffect(() => {
    if (inFront) focusHeading(root.current);
  }, [inFront, bar.title]);

  const column = [styles.column, { maxWidth: wide ? size.wideWidth : size.readableWidth }];
  const compact = !!(bar.onBack ?? bar.onClose);
  const largeTitle = !compact && !!bar.title && (
    <View style={styles.largeTitle}>
      <PageTitle level={1} title={bar.title} subtitle={bar.subtitle} trailing={bar.actions} />
    </View>
  );

  return (
    <View
      ref={root}
      role="main"
      onStartShouldSetResponderCapture={noteTap}
      style={[
        styles.screen,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: aboveTabBar ? 0 : insets.bottom,
        },
      ]}
    >
      {/* Android draws edge to edge and no longer resizes for the keyboard, so both phones pad. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {compact && (
          <View style={[column, styles.bar]}>
            <TopBar {...bar} />
          </View>
        )}
        <View ref={body} collapsable={false} onLayout={placeToasts} style={styles.fill}>
          {scroll ? (
            <FormScroll contentContainerStyle={[column, styles.content, styles.scrolled]}>
              {largeTitle}
              {children}
            </FormScroll>
          ) : (
            <View style={[column, styles.content, styles.fill]}>
              {largeTitle}
              {children}
            </View>
          )}
        </View>
        {!!footer && <View style={[column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** For a FlatList or SectionList in a Screen: its scroll bar and focus rings get the gutter. */
export const listProps = {
  keyboardShouldPersistTaps: 'handled',
  style: { marginHorizontal: -size.screenGutter },
  contentContainerStyle: { paddingHorizontal: size.screenGutter, paddingBottom: size.screenGutter },
} as const;

const useStyles = makeStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.bg },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: size.screenGutter },
  bar: { paddingTop: spacing.sm, paddingBottom: spacing.xxs },
  largeTitle: { paddingTop: spacing.sm },
  content: { gap: spacing.md, paddingTop: spacing.xs },
  scrolled: { flexGrow: 1, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
