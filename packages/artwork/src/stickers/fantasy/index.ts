import { castle } from "./castle";
import { crown } from "./crown";
import { dinosaur } from "./dinosaur";
import { dragon } from "./dragon";
import { ghost } from "./ghost";
import { mermaid } from "./mermaid";
import { rainbow } from "./rainbow";
import { robot } from "./robot";
import { treasure } from "./treasure";
import { unicorn } from "./unicorn";
import { wand } from "./wand";
import { wizard } from "./wizard";

export const FANTASY_DRAWINGS = {
  castle,
  crown,
  dinosaur,
  dragon,
  ghost,
  mermaid,
  rainbow,
  robot,
  treasure,
  unicorn,
  wand,
  wizard,
};
