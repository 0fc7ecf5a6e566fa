import {
  Icon,
  MenuGroup,
  MenuRow,
  parentColors,
  ParentPressable,
  ParentText,
  Row,
  type ChoiceOption,
  type IconName,
} from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { Sheet } from "@/forms/Sheet";

type Props<Value> = {
  icon: IconName;
  title: string;
  hint?: string;
  options: ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A menu row that shows the selected option and opens a sheet with all of them. */
export function ChoiceRow<Value>({ icon, title, hint, options, value, onChange }: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(option: ChoiceOption<Value>): void {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <MenuRow icon={icon} title={title} detail={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {hint !== undefined && <ParentText tone="muted">{hint}</ParentText>}
          <MenuGroup>
            {options.map((option) => (
              <RadioRow
                key={String(option.value)}
                option={option}
                isChecked={option === selectedOption}
                onPress={() => selectOption(option)}
              />
            ))}
          </MenuGroup>
        </Sheet>
      )}
    </>
  );
}

type RadioRowProps = { option: ChoiceOption<unknown>; isChecked: boolean; onPress: () => void };

function RadioRow({ option, isChecked, onPress }: RadioRowProps): ReactNode {
  const indicator = isChecked ? (
    <Icon name="checkmark-circle" color={parentColors.primary} size={26} />
  ) : (
    <Icon name="ellipse-outline" color={parentColors.fieldBorder} size={26} />
  );
  return (
    <ParentPressable role="radio" label={option.label} aria-checked={isChecked} onPress={onPress}>
      <Row title={option.label} leading={option.leading} trailing={indicator} />
    </ParentPressable>
  );
}
