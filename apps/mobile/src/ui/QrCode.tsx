import { useMemo } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { toQR } from "toqr";
import { useTheme } from "../theme";

const QUIET_ZONE = 4;

function trace(value: string) {
  const modules = toQR(value);
  const side = Math.sqrt(modules.length);
  const square = (index: number) => `M${(index % side) + QUIET_ZONE} ${Math.floor(index / side) + QUIET_ZONE}h1v1h-1z`;
  return {
    side: side + 2 * QUIET_ZONE,
    path: Array.from(modules, (dark, index) => (dark ? square(index) : "")).join(""),
  };
}

/** Black on white in both themes, which is what scanners expect. */
export function QrCode({ value, label, size = 220 }: { value: string; label: string; size?: number }) {
  const { colors } = useTheme();
  const { side, path } = useMemo(() => trace(value), [value]);
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: "center" }}>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={2} fill={colors.white} />
        <Path d={path} fill={colors.black} />
      </Svg>
    </View>
  );
}
