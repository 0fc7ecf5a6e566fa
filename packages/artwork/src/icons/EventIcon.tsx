import type { EventIconId } from "@two-skies/core";
import { memo, type ComponentType, type ReactElement } from "react";

import { Airplane } from "./events/Airplane";
import { Ballerina } from "./events/Ballerina";
import { Balloons } from "./events/Balloons";
import { BirthdayCake } from "./events/BirthdayCake";
import { BookStack } from "./events/BookStack";
import { Doctor } from "./events/Doctor";
import { MusicNotes } from "./events/MusicNotes";
import { PaintPalette } from "./events/PaintPalette";
import { Pennant } from "./events/Pennant";
import { Popcorn } from "./events/Popcorn";
import { RingingPhone } from "./events/RingingPhone";
import { SchoolBus } from "./events/SchoolBus";
import { ScissorsAndComb } from "./events/ScissorsAndComb";
import { Slide } from "./events/Slide";
import { SoccerBall } from "./events/SoccerBall";
import { SpaghettiBowl } from "./events/SpaghettiBowl";
import { Swimmer } from "./events/Swimmer";
import { Tent } from "./events/Tent";
import { Tooth } from "./events/Tooth";
import { SquareSvg } from "../primitives/SquareSvg";

const EVENT_DRAWINGS: Record<EventIconId, ComponentType> = {
  school: SchoolBus,
  birthday: BirthdayCake,
  sport: SoccerBall,
  doctor: Doctor,
  call: RingingPhone,
  dinner: SpaghettiBowl,
  trip: Airplane,
  swim: Swimmer,
  music: MusicNotes,
  dance: Ballerina,
  art: PaintPalette,
  dentist: Tooth,
  party: Balloons,
  playground: Slide,
  movie: Popcorn,
  library: BookStack,
  haircut: ScissorsAndComb,
  camping: Tent,
};

type EventIconProps = { iconId?: EventIconId; size: number };

/** The decorative picture of an event, `size` points square. Draws a pennant when `iconId` is undefined. */
export const EventIcon = memo(function EventIcon({ iconId, size }: EventIconProps): ReactElement {
  const Drawing = iconId === undefined ? Pennant : EVENT_DRAWINGS[iconId];

  return (
    <SquareSvg size={size}>
      <Drawing />
    </SquareSvg>
  );
});
