import { openChat } from "@messenger/contract";
import { startAlertedDevice, writerFor } from "./alerts";
import type { TestServer } from "./server";

/** Ann has a private chat and a group with Bob, whose phone is in his pocket. */
export async function alertScene(server: TestServer) {
  const ann = await writerFor(await server.createUser("Ann"));
  const bob = await server.createUser("Bob");
  const [chatId, groupId] = [await ann.chatWith(bob), await ann.groupWith("Family", bob)];
  await bob.api(openChat, { body: { userId: ann.id } });
  const laptopSession = await server.signInAgain(bob);
  // Signed in last, so that it has no newer sign-in to tell of.
  const phone = await startAlertedDevice(await server.signInAgain(bob));
  /** Ann writes, and the phone acts on it. */
  const say: typeof ann.say = async (...args) => {
    const message = await ann.say(...args);
    await phone.sees(message);
    return message;
  };
  async function openLaptop() {
    const laptop = await startAlertedDevice(laptopSession);
    laptop.tray.alerts.clear();
    laptop.tray.posts.length = 0;
    return laptop;
  }
  return { ann, bob, chatId, groupId, phone, tray: phone.tray, say, openLaptop };
}
