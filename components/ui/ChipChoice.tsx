import { Chip, ChipGroup } from "@/components/ui/Chip";

type Props<Option> = {
  label: string;
  options: readonly Option[];
  chosen: Option | null;
  nameOf: (option: Option) => string;
  onChoose: (option: Option) => void;
};

/** Chips of which one can be chosen. */
export function ChipChoice<Option extends string | number>({
  label,
  options,
  chosen,
  nameOf,
  onChoose,
}: Props<Option>) {
  return (
    <ChipGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={nameOf(option)}
          checked={option === chosen}
          onPress={() => onChoose(option)}
        />
      ))}
    </ChipGroup>
  );
}
