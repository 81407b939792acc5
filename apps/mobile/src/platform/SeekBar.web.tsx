import type { SeekBarProps } from "./SeekBar";

/** The browser's own control, because the slider package's web build takes no keys. */
export function SeekBar({ label, positionSec, durationSec, valueText, color, onSeek }: SeekBarProps) {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      style={{ flex: 1, minWidth: 0, height: 44, margin: 0, accentColor: color }}
      value={positionSec}
      min={0}
      max={durationSec}
      step={0.1}
      onChange={({ target }) => onSeek(target.valueAsNumber)}
    />
  );
}
