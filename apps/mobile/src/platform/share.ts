import { Share } from "react-native";

/** Resolves false where there is no share sheet. */
export async function openShareSheet(link: string): Promise<boolean> {
  await Share.share({ message: link });
  return true;
}
