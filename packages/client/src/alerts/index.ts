export { badgeCount, isMuted } from "./levels";
