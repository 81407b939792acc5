declare module "*.png" {
  const asset: number;
  export default asset;
}

declare module "react-native-web" {
  export const InteractionManager: { setDeadline(ms: number): void };
}
