export { useParams, useStack } from "./hooks";
export { navigate, showChat } from "./navigate";
