import { crab } from "./crab";
import { fish } from "./fish";
import { jellyfish } from "./jellyfish";
import { octopus } from "./octopus";
import { penguin } from "./penguin";
import { sailboat } from "./sailboat";
import { seahorse } from "./seahorse";
import { shark } from "./shark";
import { shell } from "./shell";
import { starfish } from "./starfish";
import { turtle } from "./turtle";
import { whale } from "./whale";

export const OCEAN_DRAWINGS = {
  crab,
  fish,
  jellyfish,
  octopus,
  penguin,
  sailboat,
  seahorse,
  shark,
  shell,
  starfish,
  turtle,
  whale,
};
