import { userIdSchema, viewAs } from "@messenger/contract";
import { alreadyTalking } from "../chats/direct";
import type { Context } from "../core/context";
import { loadSubjects, presentProfile } from "../people/profiles";
import type { Topic } from "./access";
import { askGateAbout } from "./gate";

export function serveViewAs({ db, http }: Context): void {
  http.serve(viewAs, "read", async ({ viewer, query }) => {
    // A new id is on no list, which is what a stranger is.
    const pair = { subjectId: viewer.userId, viewerId: query.userId ?? userIdSchema.parse(crypto.randomUUID()) };
    const subjects = await loadSubjects(db, [pair.subjectId]);
    const access = (await askGateAbout(db, pair)).asKnownToSubject();
    const explain = (topic: Topic) => ({ allowed: access.may(topic), rule: access.rule(topic) });
    return {
      profile: presentProfile(pair.subjectId, subjects, access),
      topics: {
        lastSeen: explain("lastSeen"),
        avatar: explain("avatar"),
        bio: explain("bio"),
        receipts: explain("receipts"),
        delivered: explain("delivered"),
        typing: explain("typing"),
        groupInvites: explain("groupInvites"),
        forwardLink: explain("forwardLink"),
        search: explain("search"),
      },
      messages: access.explainMessage(await alreadyTalking(db, pair.subjectId, pair.viewerId)),
    };
  });
}
