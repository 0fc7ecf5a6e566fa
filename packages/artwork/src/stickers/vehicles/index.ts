import { airplane } from "./airplane";
import { bicycle } from "./bicycle";
import { bus } from "./bus";
import { car } from "./car";
import { excavator } from "./excavator";
import { fireTruck } from "./fireTruck";
import { helicopter } from "./helicopter";
import { hotAirBalloon } from "./hotAirBalloon";
import { rocket } from "./rocket";
import { submarine } from "./submarine";
import { tractor } from "./tractor";
import { train } from "./train";

export const VEHICLES_DRAWINGS = {
  airplane,
  bicycle,
  bus,
  car,
  excavator,
  fireTruck,
  helicopter,
  hotAirBalloon,
  rocket,
  submarine,
  tractor,
  train,
};
