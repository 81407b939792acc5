// A service worker that keeps the app's page and script, so that it opens without a network. It stores no user data.
const CACHE = "app.v1";
const SCRIPT = /\/_expo\/static\/[^"]+/g;
/** The server's own pages and downloads. */
const NOT_THE_APP = /^\/(auth|signed-in|chats|me|users)(\/|$)/;

async function keepCurrentApp() {
  const page = await fetch("/");
  if (!page.ok) return;
  const cache = await caches.open(CACHE);
  const scripts = (await page.clone().text()).match(SCRIPT) ?? [];
  for (const script of scripts) if (!(await cache.match(script, { ignoreVary: true }))) await cache.add(script);
  await cache.put("/", page);
  for (const old of await cache.keys()) {
    if (!["/", ...scripts].includes(new URL(old.url).pathname)) await cache.delete(old);
  }
}

const kept = (path) => caches.match(path, { ignoreVary: true });

/** A proxy whose server is down answers with an error page, which counts as no answer. */
async function openPage(request) {
  const answer = await fetch(request).catch(() => Response.error());
  return answer.type === "error" || answer.status >= 500 ? ((await kept("/")) ?? answer) : answer;
}

self.addEventListener("install", (event) => event.waitUntil(keepCurrentApp().then(() => self.skipWaiting())));

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (pathname.startsWith("/_expo/static/")) {
    event.respondWith(kept(pathname).then((script) => script ?? fetch(request)));
  } else if (request.mode === "navigate" && request.method === "GET" && !NOT_THE_APP.test(pathname)) {
    event.respondWith(openPage(request));
    event.waitUntil(keepCurrentApp().catch(() => {}));
  }
});
