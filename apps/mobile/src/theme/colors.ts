const light = {
  page: "#ffffff",
  card: "#f9fafb",
  raised: "#f3f4f6",
  selected: "#eff6ff",
  divider: "#e5e7eb",
  border: "#d1d5db",
  text: "#111827",
  secondary: "#374151",
  muted: "#5f6673",
  accent: "#1264a3",
  onAccent: "#ffffff",
  /** The blue that stays the same in both themes: badges and the band behind a profile picture. */
  brand: "#1264a3",
  onBrand: "#ffffff",
  danger: "#b91c1c",
  onDanger: "#ffffff",
  dangerSurface: "#fef2f2",
  warningSurface: "#f59e0b",
  onWarning: "#000000",
  success: "#007a5a",
  header: "#111827",
  headerField: "#2e3441",
  onHeader: "#ffffff",
  onHeaderMuted: "#d1d5db",
  avatar: "#e5e7eb",
  highlight: "#fef08a",
  scrim: "rgba(0, 0, 0, 0.4)",
  /** Behind full-screen pictures, and the ink of a QR code. */
  black: "#000000",
  white: "#ffffff",
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

const dark: Colors = {
  ...light,
  page: "#1a1d21",
  card: "#222529",
  raised: "#2c2f33",
  selected: "#1e3a5f",
  divider: "#374151",
  border: "#4b5563",
  text: "#e5e7eb",
  secondary: "#d1d5db",
  muted: "#a3aab5",
  accent: "#5fb0ee",
  onAccent: "#0d0f12",
  danger: "#fca5a5",
  onDanger: "#450a0a",
  dangerSurface: "#450a0a",
  success: "#3ecf9e",
  header: "#0d0f12",
  headerField: "#26282b",
  onHeader: "#e5e7eb",
  avatar: "#374151",
  highlight: "#854d0e",
  scrim: "rgba(0, 0, 0, 0.6)",
};

export const PALETTES = { light, dark };
