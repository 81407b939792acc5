import { createBot, requestSchemas } from "@messenger/contract";
import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { z } from "zod";
import { chatters, groupOf } from "../support/chats";
import { useTestServer } from "../support/server";

const SEED = Number(process.env.INPUT_SEED ?? 1);
const REFUSALS = 10_000;
const PER_TARGET = 25;
const MAX_GROWTH_BYTES = 1024 ** 3;
/** Accepting one of these would end the session or the chat that the other inputs need. */
const DESTRUCTIVE = /^(post|delete) \/(auth\/|me\/deletion|sessions$|chats\/{chatId}(\/leave|\/membership)?$)/;

// No generated address resolves, so no webhook is ever called.
const server = await useTestServer({ resolveHost: () => Promise.resolve([]) });
const [ann, bob] = await chatters(server, "Annie", "Bobby");
const chatId = await groupOf(ann, [bob]);
await ann.say(chatId, "hello");
await ann.api(createBot, { body: { displayName: "Helper", username: "helper_bot" } });
const sacrifice = await server.createUser("Carla");
const stranger = crypto.randomUUID();

const awkward = [
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "%",
  "\\",
  "'",
  "__proto__",
  "x".repeat(5000),
  -1,
  0.5,
  2 ** 31,
  1e308,
];
const junk = fc.oneof(fc.constantFrom(...awkward), fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: "binary" }));

/** Values that are mostly of the right shape, so that the wrong part gets past the first check. */
function near(schema, document, name = ""): fc.Arbitrary<unknown> {
  const inner = (part, key = name) => near(part, document, key);
  const fitting = () => {
    if (schema.$ref) return inner(document.components.schemas[schema.$ref.split("/").at(-1)]);
    if (schema.anyOf ?? schema.oneOf) return fc.oneof(...(schema.anyOf ?? schema.oneOf).map((part) => inner(part)));
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.properties) {
      const fields = Object.entries(schema.properties).map(([key, part]) => [key, inner(part, key)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    if (schema.items) return fc.array(inner(schema.items), { maxLength: 3 });
    if (schema.pattern?.includes("{12}")) return fc.constantFrom(name === "chatId" ? chatId : bob.id, stranger);
    if (schema.type?.includes("integer")) return fc.constantFrom(0, 1, 2, 2 ** 31 - 1);
    if (schema.type?.includes("boolean")) return fc.boolean();
    return fc.oneof(fc.constantFrom("hello", "👍"), junk);
  };
  return fc.oneof({ weight: 2, arbitrary: fitting() }, { weight: 1, arbitrary: junk });
}

const asText = (value: unknown) => (typeof value === "string" ? value : JSON.stringify(value)).toWellFormed();

const document = await (await fetch(`${server.url}/openapi.json`)).json();
const routes = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { parameters = [], requestBody }]) => {
    const name = `${method} ${path}`;
    const body = requestBody?.content["application/json"]?.schema;
    const values = Object.fromEntries(parameters.map((each) => [each.name, near(each.schema, document, each.name)]));
    const isDestructive = DESTRUCTIVE.test(name);
    if (isDestructive && values.chatId) values.chatId = junk;
    const send = async (input) => {
      const given = Object.entries(input.values).map(([key, value]) => [key, asText(value)]);
      // The prefix keeps an empty or dotted segment from naming another route.
      const segment = (text) => encodeURIComponent(/^\.*$/.test(text) ? `-${text}` : text);
      const address = path.replace(/{(\w+)}/g, (_, key) => segment(asText(input.values[key])));
      const caller = isDestructive && !values.chatId ? sacrifice : ann;
      const response = await caller.fetch(`${address}?${new URLSearchParams(given)}`, {
        method: method.toUpperCase(),
        headers: { "Content-Type": "application/json" },
        body: requestBody && JSON.stringify(input.body),
      });
      await response.arrayBuffer();
      return { refused: !response.ok, broke: response.status >= 500 };
    };
    return { name, send, inputs: fc.record({ values: fc.record(values), body: body ? near(body, document) : junk }) };
  }),
);
const events = Object.entries(requestSchemas).map(([name, schema]) => ({
  name,
  inputs: near(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }), document),
  async send(input) {
    const { ok, error } = await ann.socket.socket.emitWithAck(name, input);
    return { refused: !ok, broke: ["internal", "unavailable"].includes(error?.code) };
  },
}));

/** Every change to an account or a chat raises a revision in one of these. */
async function fingerprint() {
  const { rows } = await server.context.pool.query({
    name: "revisions",
    text: `SELECT (SELECT sum(hashtext(u::text)) FROM users u) AS users, (SELECT sum(hashtext(c::text)) FROM chats c) AS chats,
      (SELECT sum(hashtext(m::text)) FROM memberships m) AS memberships, (SELECT sum(rev) FROM messages) AS messages,
      (SELECT sum(hashtext(b::text)) FROM bots b) AS bots, (SELECT count(*) FROM uploads) AS uploads`,
  });
  return JSON.stringify(rows);
}

test(`${REFUSALS} generated bad inputs break no route or event, and change nothing`, async () => {
  const memory = process.memoryUsage.rss();
  const faults = new Map<string, string>();
  let targets = [...routes, ...events];
  let refusals = 0;
  let state = await fingerprint();

  for (let seed = SEED; refusals < REFUSALS && faults.size === 0; seed++) {
    const refusing = new Set();
    for (const target of targets) {
      for (const input of await fc.sample(target.inputs, { seed, numRuns: PER_TARGET })) {
        const { refused, broke } = await target.send(input);
        const before = state;
        state = await fingerprint();
        const fault = broke ? "broke" : refused && before !== state && "changed something";
        if (fault) faults.set(`${target.name} ${fault}`, JSON.stringify(input).slice(0, 300));
        if (!refused) continue;
        refusals++;
        refusing.add(target);
      }
    }
    targets = targets.filter((target) => refusing.has(target));
  }

  expect(Object.fromEntries(faults)).toEqual({});
  expect(server.logs.filter((line) => line.includes('"level":"error"'))).toEqual([]);
  expect(process.memoryUsage.rss() - memory).toBeLessThan(MAX_GROWTH_BYTES);
}, 300_000);
