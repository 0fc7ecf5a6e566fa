import { common } from "./common";
import { today } from "./today";
import { packing } from "./packing";
import { calendar } from "./calendar";
import { printing } from "./printing";
import { mood } from "./mood";
import { stickers } from "./stickers";
import { backgrounds } from "./backgrounds";
import { setup } from "./setup";
import { patterns } from "./patterns";
import { parentalGate } from "./parentalGate";
import { parentHub } from "./parentHub";
import { settings } from "./settings";
import { privacy } from "./privacy";
import { recovery } from "./recovery";
import { overrides } from "./overrides";
import { holidays } from "./holidays";
import { events } from "./events";
import { reminders } from "./reminders";
import { account } from "./account";

export const es = {
  common,
  today,
  packing,
  calendar,
  printing,
  mood,
  stickers,
  backgrounds,
  setup,
  patterns,
  parentalGate,
  parentHub,
  settings,
  privacy,
  recovery,
  overrides,
  holidays,
  events,
  reminders,
  account,
};
