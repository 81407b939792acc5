import { useEffect } from "react";
import { useAccountState } from "../../account";
import { crashReporter } from "../../platform/crash-reporter";

/** Makes this device follow the account's switch. Until an account has said yes, nothing is collected. */
export function useCrashReportSetting(): void {
  const enabled = useAccountState(({ me }) => me.settings.crashReports);
  useEffect(() => void crashReporter.setEnabled(enabled), [enabled]);
}
