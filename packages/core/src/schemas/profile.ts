import { z } from "zod";
import { idSchema, timestampSchema } from "./primitives";
import { createTextSchema } from "./textFields";

export const BACKGROUND_IDS = [
  "clouds",
  "stars",
  "flowers",
  "ocean",
  "cars",
  "space",
  "dinosaurs",
  "snow",
  "jungle",
  "candy",
] as const;
export type BackgroundId = (typeof BACKGROUND_IDS)[number];
export const DEFAULT_BACKGROUND_ID: BackgroundId = "clouds";

export const profileSchema = z.object({
  id: idSchema,
  childName: createTextSchema("childName").optional(),
  homeAName: createTextSchema("homeName"),
  homeBName: createTextSchema("homeName"),
  backgroundId: z.enum(BACKGROUND_IDS),
  muted: z.boolean(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;
