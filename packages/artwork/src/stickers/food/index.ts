import { apple } from "./apple";
import { banana } from "./banana";
import { carrot } from "./carrot";
import { cherries } from "./cherries";
import { cupcake } from "./cupcake";
import { donut } from "./donut";
import { iceCream } from "./iceCream";
import { lollipop } from "./lollipop";
import { pineapple } from "./pineapple";
import { pizza } from "./pizza";
import { strawberry } from "./strawberry";
import { watermelon } from "./watermelon";

export const FOOD_DRAWINGS = {
  apple,
  banana,
  carrot,
  cherries,
  cupcake,
  donut,
  iceCream,
  lollipop,
  pineapple,
  pizza,
  strawberry,
  watermelon,
};
