import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../../context/useLayout';
import { useBackKey } from '../../hooks/shared/useBackKey';
import { useHeldFocus } from '../../hooks/shared/useHeldFocus';
import { XIcon } from '../../styles/icons';
import { PAGE_PADDING, RADIUS } from '../../styles/metrics';
import { IconButton } from './IconButton';
import { Heading } from './Text';

export function ShownSheet({
  title,
  half,
  isCovered = false,
  scrollRef,
  onLeaving,
  onClose,
  children,
}) {
  const { height, width, paneWidth, insets } = useLayout();
  const sheet = useRef(null);
  const hasOpened = useRef(false);
  // Until it has opened, the library ignores a request to slide away.
  const close = () => (hasOpened.current ? sheet.current.close() : onClose());
  useBackKey(isCovered ? null : close);

  return (
    <BottomSheet
      ref={sheet}
      enablePanDownToClose
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enableDynamicSizing={!half}
      snapPoints={half ? ['50%'] : undefined}
      maxDynamicContentSize={height * 0.85}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      style={{ marginRight: width - paneWidth }}
      backdropComponent={half ? FaintScrim : Scrim}
      backgroundComponent={Ground}
      handleComponent={Handle}
      onChange={() => (hasOpened.current = true)}
      onAnimate={(from, to) => to === -1 && onLeaving?.()}
      onClose={onClose}
    >
      <BottomSheetScrollView
        ref={scrollRef}
        role="dialog"
        aria-label={title}
        aria-hidden={isCovered}
        inert={isCovered}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={[0]}
      >
        <View>
          <Top title={title} onClose={close} />
        </View>
        <View style={[styles.content, { paddingBottom: insets.bottom + 24 }]}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Top({ title, onClose }) {
  const { colors } = useTheme();
  const ref = useHeldFocus();
  return (
    <View ref={ref} style={[styles.top, { backgroundColor: colors.page }]}>
      <Heading kind="value" style={styles.title}>
        {title}
      </Heading>
      <IconButton icon={XIcon} label={`Close ${title}`} onPress={onClose} />
    </View>
  );
}

const Scrim = (props) => (
  <BottomSheetBackdrop
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.45}
    accessibilityLabel="Dismiss"
    accessibilityHint=""
    {...props}
  />
);

// A half sheet changes the map behind it, which must stay readable.
const FaintScrim = (props) => <Scrim {...props} opacity={0.08} />;

// The library's own ground and handle announce themselves as sliders.
function Ground({ style }) {
  const { colors } = useTheme();
  const paint = { backgroundColor: colors.page, boxShadow: `0 -1px 0 ${colors.divider}` };
  return <View style={[style, styles.ground, paint]} />;
}

function Handle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.muted }]} />;
}

const styles = StyleSheet.create({
  ground: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    pointerEvents: 'none',
  },
  handle: { alignSelf: 'center', width: 35, height: 5, marginVertical: 10, borderRadius: 3 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PAGE_PADDING,
    paddingRight: 6,
    outlineWidth: 0,
  },
  title: { flex: 1 },
  content: { gap: 16, paddingHorizontal: PAGE_PADDING, paddingTop: 6 },
});
