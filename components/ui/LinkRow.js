import Icon from "./Icon.js";
import Row from "./Row.js";

export default function LinkRow(props) {
  return (
    <Row {...props}>
      <Icon name="chevron-forward" tone="quiet" size={20} />
    </Row>
  );
}
