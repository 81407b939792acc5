import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { typography, useTheme, type ColorName } from "../theme";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: "400" | "500" | "600" | "700";
  centered?: boolean;
}

const variants = StyleSheet.create(typography);

export function Text({ variant = "body", color = "text", weight, centered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        variants[variant],
        { color: colors[color] },
        weight && { fontWeight: weight },
        centered && { textAlign: "center", maxWidth: "100%" },
        style,
      ]}
      {...props}
    />
  );
}
