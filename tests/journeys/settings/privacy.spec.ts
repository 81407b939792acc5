import { getMe, openChat, updateMe } from "@messenger/contract";
import { expect, shot, test } from "../support/fixtures";
import { answer, button, choice, pickPerson, press, shown } from "./steps";

const BIO = "Counts on engines.";

test("each audience rule shows at once on the other's screen, and View as explains it", async ({ newPerson }) => {
  const [ada, sam] = [await newPerson("Ada"), await newPerson("Sam")];
  const { page } = ada;
  await ada.api(updateMe, { body: { bio: BIO } });
  await sam.page.goto(`/profile/${ada.id}`);
  const bio = shown(sam.page, BIO);
  await expect(bio).toBeVisible();

  await press(page, "Settings", "Privacy", "Bio");
  await choice(page, "My contacts").click();
  await expect(bio).toBeHidden();
  await press(page, "Add to Always");
  await pickPerson(page, sam);
  await answer(page, "Add");
  await expect(bio).toBeVisible();
  await choice(page, "Everyone").click();
  await press(page, "Add to Never");
  await pickPerson(page, sam);
  await answer(page, "Add");
  await expect(bio).toBeHidden();
  await expect(page.getByRole("button", { name: "Remove Sam" })).toHaveCount(1);
  await shot(page, "privacy-audience");
  await press(page, "Back");
  await expect(button(page, "Bio")).toContainText("Everyone (−1)");
  await shot(page, "privacy", { main: true });

  await press(page, "View as");
  await expect(button(page, "Can see my bio")).toContainText("You allow everyone");
  await expect(shown(page, BIO)).toBeVisible();
  await choice(page, "Choose a person").click();
  await pickPerson(page, sam);
  await expect(button(page, "Can't see my bio")).toContainText("They are on your Never list");
  await expect(shown(page, BIO)).toBeHidden();
  await shot(page, "privacy-view-as");
  await press(page, "Can't see my bio", "Remove Sam", "Back");
  await expect(button(page, "Can see my bio")).toBeVisible();
  await expect(bio).toBeVisible();

  await press(page, "Back", "Use strict privacy");
  await expect(shown(page, "Strict privacy is on")).toBeVisible();
  await expect(bio).toBeHidden();

  await press(page, "Undo");
  await expect(bio).toBeVisible();

  await press(page, "Blocked", "Block someone");
  await pickPerson(page, sam);
  await expect(page.getByRole("dialog")).toContainText("Your name and your posts in shared groups stay visible");
  await answer(page, "Block");
  await expect(bio).toBeHidden();
  await shot(page, "privacy-blocked");
  await press(page, "Unblock");
  await expect(bio).toBeVisible();
  await expect(shown(page, "Nobody is blocked")).toBeVisible();
});

test("a privacy change that cannot be saved rolls back and says so", async ({ newPerson, server }) => {
  const [ada, sam] = [await newPerson("Ada"), await server.createUser("Sam")];
  const { page } = ada;
  await press(page, "Settings", "Privacy");
  await page.getByRole("switch", { name: "Send crash reports" }).click();
  await expect.poll(async () => (await ada.api(getMe)).settings.crashReports).toBe(false);

  await press(page, "Who can message me");
  await page.route("**/me/settings", (route) => route.abort());
  await choice(page, "Contacts only").click();
  await expect(shown(page, "Not saved.")).toBeVisible();
  await expect(choice(page, "Everyone")).toBeChecked();
  await shot(page, "privacy-first-messages");

  await page.unroute("**/me/settings");
  await choice(page, "Contacts only").click();
  await expect.poll(async () => (await ada.api(getMe)).settings.privacy.firstMessages).toBe("contacts");
  const socket = await sam.connect();
  const write = async () => {
    const { chatId } = await sam.api(openChat, { body: { userId: ada.id } });
    await socket.request("message:send", { chatId, clientId: "first", text: "Hello" });
  };
  await expect(write()).rejects.toMatchObject({ code: "not_accepting_messages" });
  socket.close();
});
