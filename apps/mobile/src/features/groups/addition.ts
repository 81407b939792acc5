import type { Addition } from "@messenger/contract";
import { confirm } from "../../ui";

const people = ({ length }: unknown[]) => (length === 1 ? "1 person" : `${length} people`);

/** Says so if anyone could not be added. The server never tells why. */
export function reportAddition({ invited, unreached }: Addition): void {
  const lines = [
    invited.length > 0 && `${people(invited)} got the invite link from you instead, and can choose to join.`,
    unreached.length > 0 && `${people(unreached)} couldn't be sent the link. You can share it another way.`,
  ].filter(Boolean);
  if (lines.length === 0) return;
  void confirm({
    title: "Not everyone could be added",
    message: lines.join(" "),
    confirmLabel: "OK",
    cancelLabel: null,
  });
}
