import { DEFAULT_PRIVACY, type Privacy, type UserId } from "@messenger/contract";
import { strictChange } from "./strict-preset";

test("the strict preset never loosens a setting, keeps the lists, and has nothing left to do once applied", () => {
  const lists = { always: ["sister" as UserId], never: ["boss" as UserId] };
  const privacy: Privacy = {
    ...DEFAULT_PRIVACY,
    avatar: { ...lists, base: "nobody" },
    bio: { ...lists, base: "everyone" },
    firstMessages: "contacts",
  };
  const strict = { ...privacy, ...strictChange(privacy) };
  expect(strict).toMatchObject({
    avatar: privacy.avatar,
    bio: { ...lists, base: "contacts" },
    firstMessages: "contacts",
  });
  expect(strictChange(strict)).toEqual({});
});
