import { rowElementId } from "../../../platform/scroll-keeper.types";
import type { Row } from "../timeline/timeline";
import { ChatStart } from "./ChatStart";
import { DayDivider, FoldedRow, NoteRow, UnreadDivider } from "./dividers";
import { GapRow } from "./GapRow";
import { MessageRow, PendingRow } from "./MessageRow";

export function TimelineRow({ row, onUnfold }: { row: Row; onUnfold: (seqs: number[]) => void }) {
  const id = rowElementId(row.key);
  switch (row.kind) {
    case "message":
      if (row.message.kind === "system") return <NoteRow id={id} message={row.message} />;
      return <MessageRow id={id} message={row.message} startsGroup={row.startsGroup} />;
    case "pending":
      return <PendingRow id={id} pending={row.pending} startsGroup={row.startsGroup} />;
    case "folded":
      return <FoldedRow id={id} count={row.seqs.length} onShow={() => onUnfold(row.seqs)} />;
    case "day":
      return <DayDivider at={row.at} />;
    case "unread":
      return <UnreadDivider id={id} />;
    case "gap":
      return <GapRow cursor={row.cursor} />;
    case "start":
      return <ChatStart />;
  }
}
