import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, size, space, themedStyles } from "../theme";
import { Layer } from "./Layer";
import { Scrim } from "./Scrim";
import { Text } from "./Text";

interface SheetProps {
  title?: string;
  onClose: () => void;
  children: ReactNode;
}

const SLIDE = { duration: 200 };

// The library's own background and handle announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/** A bottom sheet as tall as its content, open for as long as it is mounted. For a menu, see `showMenu`. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Layer label={title ?? "Actions"} onClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <Scrim onPress={onClose} />
        {/* The library makes room for the keyboard only for its own text field. */}
        <KeyboardAvoidingView behavior="padding" style={styles.aboveKeyboard}>
          <View style={[styles.column, { marginTop: insets.top + size.target }]}>
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              enablePanDownToClose
              enableContentPanningGesture={false}
              animationConfigs={SLIDE}
              backgroundComponent={Background}
              handleComponent={Handle}
              onClose={onClose}
            >
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: insets.bottom + space.md }}
              >
                {title ? (
                  <Text role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
                    {title}
                  </Text>
                ) : null}
                {children}
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  aboveKeyboard: { flex: 1, pointerEvents: "box-none" },
  column: { flex: 1, width: "100%", maxWidth: size.column, alignSelf: "center", pointerEvents: "box-none" },
  background: { borderTopStartRadius: radius.sheet, borderTopEndRadius: radius.sheet, backgroundColor: colors.page },
  handle: {
    width: 36,
    height: 5,
    marginVertical: space.md,
    alignSelf: "center",
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  title: { paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
