import { HOME_COLORS } from "@two-skies/artwork";
import type { Home } from "@two-skies/core";
import { ChildText, useChildFontSizes, useFontScale } from "@two-skies/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";
import { fitFontSize } from "./fitFontSize";

type Props = { prefix: string; home: Home; width: number };

/** `prefix` above the home's name, which is as large as one line of `width` points allows. */
export function HomeHeadline({ prefix, home, width }: Props): ReactNode {
  const fontScale = useFontScale();
  const fontSizes = useChildFontSizes();
  const name = useAppSelector(selectHomeNames)[home];
  const nameFontSize = fitFontSize(name, width / fontScale, { min: fontSizes.heading, max: fontSizes.display });

  return (
    <View accessible>
      <ChildText isCentered>{prefix}</ChildText>
      {/* Not "display", which grows less with large text and would end smaller than the prefix. */}
      <ChildText variant="bodyBold" color={HOME_COLORS[home].text} isCentered style={{ fontSize: nameFontSize }}>
        {name}
      </ChildText>
    </View>
  );
}
