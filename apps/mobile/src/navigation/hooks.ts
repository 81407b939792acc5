import { useNavigation, useRoute, type RouteProp } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { Routes } from "./routes";

/** React Navigation needs a mapped type, where features need an interface to augment. */
export type ParamList = { [Name in keyof Routes]: Routes[Name] };

export const useStack = () => useNavigation<NativeStackNavigationProp<ParamList>>();

/** `const { chatId } = useParams<"GroupInfo">()`. Parameters show in the address bar, so they hold no secrets. */
export const useParams = <Name extends keyof Routes>() => useRoute<RouteProp<ParamList, Name>>().params as Routes[Name];
