import {
  canOverrule,
  isAdmin,
  listMembers,
  removeMember,
  setAdmin,
  type ChatId,
  type Standing,
} from "@messenger/contract";
import ShieldMinus from "lucide-react-native/icons/shield-minus";
import ShieldPlus from "lucide-react-native/icons/shield-plus";
import User from "lucide-react-native/icons/user";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useAccount, useAction } from "../../account";
import { navigate } from "../../navigation";
import { confirm, PersonRow, showMenu } from "../../ui";
import type { Member } from "./useMembers";

const ROLE_LABELS = { owner: "Owner", admin: "Admin", member: undefined, subscriber: undefined };

export function MemberRow({ chatId, me, member: { profile, role } }: { chatId: ChatId; me: Standing; member: Member }) {
  const { api } = useAccount();
  const params = { chatId, userId: profile.id };
  const refreshing = { invalidates: [listMembers] };
  const appoint = useAction((admin: boolean) => api(setAdmin, { params, body: { isAdmin: admin } }), refreshing);
  const remove = useAction(() => api(removeMember, { params }), refreshing);
  const viewProfile = () => navigate("Profile", { userId: profile.id });

  async function askToRemove() {
    const question = {
      title: `Remove ${profile.displayName}?`,
      message: "They lose access at once, and can't use the invite link until an admin allows it.",
      confirmLabel: "Remove",
    };
    if (await confirm({ ...question, destructive: true })) remove.mutate();
  }

  function open() {
    if (!canOverrule(me, role)) return viewProfile();
    showMenu({
      title: profile.displayName,
      items: [
        { label: "View profile", icon: User, onPress: viewProfile },
        isAdmin(role)
          ? { label: "Dismiss as admin", icon: ShieldMinus, onPress: () => appoint.mutate(false) }
          : !profile.isBot && { label: "Make admin", icon: ShieldPlus, onPress: () => appoint.mutate(true) },
        { label: `Remove from ${me.type}`, icon: UserMinus, destructive: true, separated: true, onPress: askToRemove },
      ],
    });
  }

  return (
    <PersonRow profile={profile} value={ROLE_LABELS[role]} onPress={profile.id === me.userId ? undefined : open} />
  );
}
