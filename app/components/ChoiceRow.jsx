import Icon from "./Icon";
import Row from "./Row";

/** A row that is one of a set of radios, or a checkbox when `multiple`. */
export default function ChoiceRow({ selected, multiple, ...row }) {
  return (
    <Row
      haptic
      role={multiple ? "checkbox" : "radio"}
      aria-checked={selected}
      trailing={
        <Icon
          name={selected ? "checkmark-circle" : "ellipse-outline"}
          size={24}
          tone={selected ? "accent" : "muted"}
        />
      }
      {...row}
    />
  );
}
