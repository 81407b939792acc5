import {
  changeSettings,
  profileChangeSchema,
  settingsChangeSchema,
  updateMe,
  updateRelation,
  updateSettings,
} from "@messenger/contract";
import { reuse } from "../collections";
import type { Api, PeopleActions } from "../interface";
import type { Replica } from "../replica/replica";
import type { AccountState } from "../state";
import type { Sync } from "../sync/sync";
import { createQueue, ignore } from "../timing";
import { validate } from "../validate";
import type { View } from "../view/view";
import type { Profiles } from "./profiles";

type Own = Pick<AccountState, "me" | "relations">;
type Amend = (own: Own) => Partial<Own>;

interface OwnDependencies {
  api: Api;
  replica: Replica;
  sync: Sync;
  view: View;
  profiles: Profiles;
}

/** Shows my account with the changes that are being saved laid over it, so rolling one back is just forgetting it. */
export function createOwnChanges(deps: OwnDependencies): Omit<PeopleActions, "watch" | "load"> {
  const { api, replica, sync, view, profiles } = deps;
  const unconfirmed = new Set<Amend>();
  const queue = createQueue();

  function show(): void {
    const { epoch, lastSyncAt, newerSessions, ...confirmed } = replica.account;
    const own = [...unconfirmed].reduce<Own>((held, amend) => ({ ...held, ...amend(held) }), confirmed);
    const before = view.state.me;
    const me = reuse(before, { ...own.me, settings: reuse(before.settings, own.me.settings) });
    view.batch(() => {
      view.set({ epoch, lastSyncAt, newerSessions, me, relations: own.relations });
      profiles.setMine(me);
    });
  }

  async function save(amend: Amend, request: () => Promise<Amend>): Promise<void> {
    unconfirmed.add(amend);
    show();
    try {
      await queue(async () => {
        const confirm = await request();
        replica.updateAccount(confirm(replica.account));
      });
      // A catch-up that was already under way may bring the old value, so the change stays on top until a later one.
      await sync.account("changed").catch(ignore);
    } finally {
      unconfirmed.delete(amend);
      show();
    }
  }

  replica.accountChanges.add(show);
  show();

  return {
    async updateProfile(typed) {
      const body = validate(profileChangeSchema, typed);
      // Only the server can say that a username is mine, and having one is what ends profile setup.
      const { displayName, bio } = body;
      await save(
        ({ me }) => ({ me: { ...me, displayName: displayName ?? me.displayName, bio: bio ?? me.bio } }),
        async () => {
          const me = await api(updateMe, { body });
          return () => ({ me });
        },
      );
    },

    async updateSettings(typed) {
      const body = validate(settingsChangeSchema, typed);
      const amend: Amend = ({ me }) => ({ me: { ...me, settings: changeSettings(me.settings, body) } });
      await save(amend, () => api(updateSettings, { body }).then(() => amend));
    },

    async updateRelation(userId, body) {
      const amend: Amend = ({ relations }) => ({
        relations: {
          ...relations,
          [userId]: { userId, isContact: false, isBlocked: false, ...relations[userId], ...body },
        },
      });
      await save(amend, () => api(updateRelation, { params: { userId }, body }).then(() => amend));
    },
  };
}
