import Slider from "@react-native-community/slider";
import { StyleSheet } from "react-native";

export interface SeekBarProps {
  label: string;
  positionSec: number;
  durationSec: number;
  /** The position in words, for a screen reader. */
  valueText: string;
  color: string;
  trackColor: string;
  onSeek: (seconds: number) => void;
}

export function SeekBar({ label, positionSec, durationSec, valueText, color, trackColor, onSeek }: SeekBarProps) {
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      style={styles.bar}
      value={positionSec}
      maximumValue={durationSec}
      tapToSeek
      minimumTrackTintColor={color}
      maximumTrackTintColor={trackColor}
      thumbTintColor={color}
      onSlidingComplete={onSeek}
    />
  );
}

const styles = StyleSheet.create({ bar: { flex: 1, height: 44 } });
