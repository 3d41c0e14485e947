import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useBackKey } from '../../hooks/useBackKey';
import { useLayout } from '../../hooks/useLayout';
import { XIcon } from '../../styles/icons';
import { PAGE_PADDING, RADIUS } from '../../styles/metrics';
import { IconButton } from './IconButton';
import { Heading } from './Text';

/** For a Field inside a sheet. The sheet's own input throws on blur in a browser. */
export const SheetInput = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

/**
 * Shown while mounted, and as tall as its content or, with `half`, half the window. It steps aside
 * while another screen, such as the Paywall, is on top. Its children see only app-wide contexts.
 */
export function Sheet(props) {
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({ title, half, onClose, children }) {
  const { colors } = useTheme();
  const { height, width, paneWidth, insets } = useLayout();
  const modal = useRef(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    modal.current.present();
    return () => void (isMounted.current = false);
  }, []);
  useBackKey(onClose);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enableDynamicSizing={!half}
      snapPoints={half ? ['50%', '90%'] : undefined}
      maxDynamicContentSize={height * 0.85}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      style={{ marginRight: width - paneWidth }}
      backdropComponent={half ? FaintScrim : Scrim}
      backgroundComponent={Ground}
      handleComponent={Handle}
      onDismiss={() => isMounted.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
        <View style={{ backgroundColor: colors.page }}>
          <View style={styles.top}>
            <Heading kind="value" style={styles.title}>
              {title}
            </Heading>
            <IconButton icon={XIcon} label={`Close ${title}`} onPress={onClose} />
          </View>
        </View>
        <View style={[styles.content, { paddingBottom: insets.bottom + 24 }]}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheetModal>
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
  return <View style={[style, styles.ground, { backgroundColor: colors.page }]} />;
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
  top: { flexDirection: 'row', alignItems: 'center', paddingLeft: PAGE_PADDING, paddingRight: 6 },
  title: { flex: 1 },
  content: { gap: 16, paddingHorizontal: PAGE_PADDING, paddingTop: 6 },
});
