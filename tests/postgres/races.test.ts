import * as contract from "@messenger/contract";
import { expect, test } from "bun:test";
import { chatters, groupOf, privateChat, viewOf, type Chatter } from "../support/chats";
import { relate } from "../support/people";
import { eventually, refusalOf, useTestServer } from "../support/server";

const server = await useTestServer();

const untilWaiting = (count: number) =>
  eventually(async () => {
    const waiting = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
    return (await server.context.pool.query(waiting)).rowCount === count;
  });

/** Stops any change at the point where it locks this account, until the returned function is called. */
async function holdAccount({ id }: Chatter) {
  const holder = await server.context.pool.connect();
  await holder.query("begin");
  await holder.query("select from users where id = $1 for no key update", [id]);
  return () => holder.query("commit").finally(() => holder.release());
}

async function secretChat(opener: Chatter, peer: Chatter) {
  return (await opener.api(contract.startSecretChat, { body: { userId: peer.id } })).chatId;
}

test.each([
  ["private", privateChat, { text: "Hello" }],
  ["secret", secretChat, { ciphertext: "SGVsbG8=" }],
])("a %s chat that begins while a block is being saved is under that block", async (_, open, content) => {
  const [bea, sam] = await chatters(server, "Bea", "Sam");
  for (const user of [bea, sam]) {
    await user.api(contract.publishDeviceKey, { body: { publicKey: Buffer.alloc(32, user.id).toString("base64") } });
  }

  // Holding Bea's row stops her block halfway, after it has looked for their chats.
  const release = await holdAccount(bea);
  const blocking = relate(bea, sam, { isBlocked: true });
  await untilWaiting(1);
  const racing = open(sam, bea).then((chatId) => sam.say(chatId, "", content));
  await untilWaiting(2);
  await release();

  const [{ chatId }] = await Promise.all([racing, blocking]);
  await sam.say(chatId, "", content);
  expect(await viewOf(bea, chatId)).toBeUndefined();
});

test("a pin that races with a removal is not left behind", async () => {
  const [ann, sam] = await chatters(server, "Ann", "Sam");
  const chatId = await groupOf(ann, [sam]);
  const release = await holdAccount(sam);
  const removal = ann.api(contract.removeMember, { params: { chatId, userId: sam.id } });
  await untilWaiting(1);
  const pin = refusalOf(sam.api(contract.updateMembership, { params: { chatId }, body: { pinned: true } }));
  await untilWaiting(2);
  await Promise.all([release(), removal]);
  expect((await pin).code).toBe("not_found");
});

test("many changes at once fail only by the rules, and leave every count right", async () => {
  const people = await chatters(server, "Ann", "Ben", "Cai", "Dee", "Eve", "Fay");
  const [ann, ...others] = people;
  const groups = [await groupOf(ann, others), await groupOf(others[0], [ann, ...others.slice(1)])];
  const codes = await Promise.all(groups.map((chatId, n) => people[n].api(contract.getInvite, { params: { chatId } })));
  const below = (limit: number) => Math.floor(Math.random() * limit);
  const pick = <Item>(items: readonly Item[]) => items[below(items.length)];
  const actions: ((me: Chatter, other: Chatter, chatId: contract.ChatId) => Promise<unknown>)[] = [
    (me, _, chatId) => me.say(chatId, "Hello"),
    async (me, other) => me.say(await privateChat(me, other), "Hello"),
    (me, other) => relate(me, other, { isBlocked: pick([true, false]) }),
    (me, _, chatId) =>
      me.socket.request("reaction:set", { chatId, seq: below(30), emojis: pick([[], ["👍"], ["🎉"]]) }),
    (me, _, chatId) => me.socket.request("message:edit", { chatId, seq: below(30), text: `${below(9)}` }),
    (me, _, chatId) => me.socket.request("message:delete", { chatId, seq: below(30), scope: pick(["me", "everyone"]) }),
    (me, _, chatId) => me.socket.request("message:read", { chatId, seq: 1000 }),
    (me, _, chatId) => me.api(contract.updateMembership, { params: { chatId }, body: { pinned: pick([true, false]) } }),
    (me, _, chatId) => me.api(contract.leaveChat, { params: { chatId } }),
    (me) => me.api(contract.acceptInvite, { params: pick(codes) }),
    (me) => me.api(contract.acceptInvite, { params: pick(codes) }),
    (me, _, chatId) =>
      me.api(contract.addMembers, { params: { chatId }, body: { userIds: people.map(({ id }) => id) } }),
    (me, { id: userId }, chatId) => me.api(contract.removeMember, { params: { chatId, userId } }),
    (me, { id: userId }, chatId) => me.api(contract.setAdmin, { params: { chatId, userId }, body: { isAdmin: true } }),
  ];

  const refusals = new Set<string>();
  async function act(me: Chatter) {
    for (let step = 0; step < 150; step++) {
      await pick(actions)(me, pick(people), pick(groups)).catch(({ code }) => refusals.add(code));
    }
  }
  await Promise.all([...people, ...people].map(act));
  expect(refusals.difference(new Set(["not_found", "forbidden", "invalid_input"]))).toEqual(new Set());

  const { rows } = await server.context.pool.query(`
    select 'members' as wrong from chats where peer_id is null and deleted_at is null
      and (member_count, 1) <> (select count(*), count(*) filter (where role = 'owner' and user_id = owner_id)
        from memberships where chat_id = chats.id and state = 'active')
    union select 'numbering' from chats where deleted_at is null and (last_seq, rev) <>
      (select count(*), coalesce(max(rev), 0) from messages where chat_id = chats.id)
    union select 'reactions' from messages where
      (select coalesce(sum((each ->> 'count')::int), 0) from jsonb_array_elements(reaction_summary -> 'reactions') each)
      <> (select count(*) from reactions where (chat_id, seq) = (messages.chat_id, messages.seq))
    union select 'pin' from memberships where state <> 'active' and pinned_at is not null
    union select 'guard' from chats join relations on is_blocked and not guarded
      and (relations.owner_id, other_id) in ((chats.owner_id, peer_id), (peer_id, chats.owner_id))`);
  expect(rows).toEqual([]);
});
