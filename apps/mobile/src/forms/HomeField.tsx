import { HomeIcon } from "@two-skies/artwork";
import { HOMES, type Home } from "@two-skies/core";
import { ChoiceField, type ChoiceOption, type FieldProps } from "@two-skies/ui";
import type { ReactNode } from "react";
import type { HomeNames } from "@/profile/profileSelectors";

type Props = FieldProps & { homeNames: HomeNames; value: Home; onChange: (home: Home) => void };

export function HomeField({ homeNames, ...fieldProps }: Props): ReactNode {
  return <ChoiceField {...fieldProps} options={listHomeOptions(homeNames)} />;
}

export function listHomeOptions(homeNames: HomeNames): ChoiceOption<Home>[] {
  return HOMES.map((home) => ({ value: home, label: homeNames[home], leading: <HomeIcon home={home} size={26} /> }));
}
