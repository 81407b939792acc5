import type { Settings } from "@messenger/contract";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { useAccountState } from "../../account";
import { ChoiceRow, Screen, Section, type IconShape } from "../../ui";
import { useSaveSettings } from "./useSaveSettings";

export const THEME_CHOICES: { theme: Settings["theme"]; label: string; icon: IconShape }[] = [
  { theme: "system", label: "System", icon: SunMoon },
  { theme: "light", label: "Light", icon: Sun },
  { theme: "dark", label: "Dark", icon: Moon },
];

export function ThemeScreen() {
  const current = useAccountState(({ me }) => me.settings.theme);
  const save = useSaveSettings();
  return (
    <Screen title="Theme">
      <Section footer="Your other devices follow this choice.">
        {THEME_CHOICES.map(({ theme, ...row }) => (
          <ChoiceRow key={theme} {...row} selected={theme === current} onPress={() => save.mutate({ theme })} />
        ))}
      </Section>
    </Screen>
  );
}
