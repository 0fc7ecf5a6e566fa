import type { ReactNode } from "react";
import { Icon } from "../Icon";
import { parentColors } from "../theme";
import { ParentPressable } from "./ParentPressable";
import { Row, type RowProps } from "./Row";

type Props = RowProps & { onPress: () => void };

export function MenuRow({ onPress, ...rowProps }: Props): ReactNode {
  const { title, detail } = rowProps;
  return (
    <ParentPressable label={detail ? `${title}, ${detail}` : title} onPress={onPress}>
      <Row trailing={<Icon name="chevron-forward" color={parentColors.muted} size={20} />} {...rowProps} />
    </ParentPressable>
  );
}
