import type { Clock } from "../platform";
import type { DeviceState } from "./device-state";
import type { Alert, Manner, PushGateway, Showing } from "./gateway";

const BANNER_MS = 6000;

/** The two places where an alert can show: the system's tray, and a banner in the app. */
export class Surfaces {
  private showing: Showing = new Map();
  private steps: (() => Promise<void>)[] = [];
  private cancelBannerEnd = () => {};

  constructor(
    private readonly gateway: PushGateway,
    private readonly store: DeviceState["store"],
    private readonly clock: Clock,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Asks the system what is in the tray. The user may have swiped anything away. */
  async look(): Promise<void> {
    this.showing = await this.gateway.showing();
  }

  trayIds = (): string[] => [...this.showing.keys()];
  inTray = (id: string): boolean => this.showing.has(id);
  inBanner = (id: string): boolean => this.store.getState().banner?.id === id;

  /** Plans whatever makes the tray show `alert` under this id, which may be nothing. */
  setTray(id: string, alert: Alert | null, manner: Manner = "update"): void {
    const shown = this.showing.get(id);
    if (!alert) {
      if (shown) this.steps.push(() => this.gateway.withdraw(id));
      return;
    }
    const unchanged = shown?.title === alert.title && shown.body === alert.body && shown.actions === alert.actions;
    if (manner !== "update" || (shown && !unchanged)) this.steps.push(() => this.gateway.show(alert, manner));
  }

  setBadge(badge: number): void {
    this.store.setState({ badge });
    this.steps.push(() => this.gateway.setBadge(badge));
  }

  /** Carries out the plan in order. One refusal by the system does not stop the rest. */
  async commit(): Promise<void> {
    for (const step of this.steps.splice(0)) await step().catch(this.onError);
  }

  /** Replaces whichever banner is up. It goes by itself. */
  raiseBanner(banner: Alert): void {
    this.cancelBannerEnd();
    this.cancelBannerEnd = this.clock.after(BANNER_MS, () => this.dismissBanner());
    this.store.setState({ banner });
  }

  reviseBanner(id: string, banner: Alert | null): void {
    if (this.inBanner(id)) this.store.setState({ banner });
  }

  dismissBanner(): void {
    this.cancelBannerEnd();
    if (this.store.getState().banner) this.store.setState({ banner: null });
  }
}
