import path from "node:path";
import { buildFunctions } from "./buildFunctions";

void buildFunctions(path.resolve(__dirname, "../dist"));
