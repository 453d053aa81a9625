import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { daysUntilRemoval } from "../../domain/retention.js";
import { restorePerson } from "../../store/peopleActions.js";
import { selectClock } from "../../store/selectors.js";
import { space } from "../../theme/index.js";
import ButtonGroup from "../ui/ButtonGroup.js";
import Card from "../ui/Card.js";
import PlainButton from "../ui/PlainButton.js";
import PersonLine from "./PersonLine.js";

export default function DeletedRow({ person, onErase }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const daysLeft = useSelector((state) => daysUntilRemoval(person, selectClock(state).instant));
  const shared = { fill: "tint", accessibilityHint: person.name, style: styles.action };

  return (
    <Card role="group" aria-label={person.name} style={styles.row}>
      <PersonLine person={person} detail={t("deleted.daysLeft", { count: daysLeft })} />
      <ButtonGroup>
        <PlainButton
          {...shared}
          label={t("deleted.restore")}
          onPress={() => dispatch(restorePerson(person))}
        />
        <PlainButton {...shared} label={t("deleted.erase")} tone="danger" onPress={onErase} />
      </ButtonGroup>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { padding: space.snug }, action: { flexGrow: 1 } });
