import CheckMark from "./CheckMark.js";
import Row from "./Row.js";
import RowGroup from "./RowGroup.js";

export default function ChoiceList({ label, choices, labelOf, value, onChoose }) {
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Row
          key={choice}
          title={labelOf(choice)}
          role="radio"
          aria-checked={choice === value}
          onPress={() => onChoose(choice)}
        >
          <CheckMark checked={choice === value} />
        </Row>
      ))}
    </RowGroup>
  );
}
