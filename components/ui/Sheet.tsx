import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { usePalette } from "./look";
import { PHONE_WIDTH } from "./theme";
import { Touch } from "./Touch";

const RISE = 120;
const CLOSING_DRAG = 80;
const CLOSING_SPEED = 800;
const SETTLE = { duration: 160 };

type Props = { label: string; onClose: () => void; children: ReactNode };

/** Rises from the foot of the screen. The Modal holds the focus, and handles Back and Escape. */
export function Sheet({ label, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { page, ink } = usePalette();
  const { bottom } = useSafeAreaInsets();

  const drop = useSharedValue(useReducedMotion() ? 0 : RISE);
  useEffect(() => drop.set(withTiming(0, SETTLE)), [drop]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) scheduleOnRN(onClose);
      else drop.set(withTiming(0, SETTLE));
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.shade}>
        <Touch label={t("action.close")} onPress={onClose} style={styles.outside} />
        <Animated.View
          testID="sheet"
          style={[
            styles.sheet,
            { backgroundColor: page, borderColor: ink, paddingBottom: bottom + 12 },
            slide,
          ]}
        >
          <GestureDetector gesture={drag}>
            <View testID="sheet-handle" collapsable={false} style={styles.grip}>
              <View style={[styles.handle, { backgroundColor: ink }]} />
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  shade: { flex: 1, backgroundColor: "#000000A6" },
  outside: { flex: 1 },
  sheet: {
    alignSelf: "center",
    width: "100%",
    maxWidth: PHONE_WIDTH,
    maxHeight: "85%",
    borderTopWidth: 1,
  },
  grip: { height: 40, paddingTop: 12, alignItems: "center" },
  handle: { width: 44, height: 4 },
});
