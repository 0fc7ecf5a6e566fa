import { bear } from "./bear";
import { butterfly } from "./butterfly";
import { fox } from "./fox";
import { frog } from "./frog";
import { hedgehog } from "./hedgehog";
import { ladybug } from "./ladybug";
import { leaf } from "./leaf";
import { mushroom } from "./mushroom";
import { owl } from "./owl";
import { rabbit } from "./rabbit";
import { snail } from "./snail";
import { tree } from "./tree";

export const FOREST_DRAWINGS = {
  bear,
  butterfly,
  fox,
  frog,
  hedgehog,
  ladybug,
  leaf,
  mushroom,
  owl,
  rabbit,
  snail,
  tree,
};
