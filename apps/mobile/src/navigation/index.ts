export { useParams, useStack } from "./hooks";
export { navigate, navigateHome, showChat } from "./navigate";
