import type * as phone from "./system-theme";

export const applySystemTheme: typeof phone.applySystemTheme = (preference) => {
  document.documentElement.dataset.theme = preference;
};
