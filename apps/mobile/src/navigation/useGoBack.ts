import { router, useNavigation, type Href } from "expo-router";

/** Returns a function that leaves the screen. A screen that a link opened has no history and goes to `parentHref`. */
export function useGoBack(parentHref: Href): () => void {
  const navigation = useNavigation();
  return () => {
    // The second tap of a double tap arrives when the screen has already lost focus.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace(parentHref);
  };
}
