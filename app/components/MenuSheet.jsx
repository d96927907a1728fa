import Row from "./Row";
import Section from "./Section";
import Sheet from "./Sheet";

/** `items` are a Row's props; the sheet closes when one is chosen. */
export default function MenuSheet({ items, ...sheet }) {
  return (
    <Sheet {...sheet}>
      <Section>
        {items.filter(Boolean).map(({ onPress, ...row }) => (
          <Row
            key={row.title}
            trailing={null}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
            {...row}
          />
        ))}
      </Section>
    </Sheet>
  );
}
