import { pressControl } from "./renderApp";

/** Opens the `SelectField` with `label` and chooses `optionLabel`. */
export async function selectOption(label: string, optionLabel: string | RegExp) {
  await pressControl(new RegExp(`^${label}, `));
  await pressControl(optionLabel, "radio");
}
