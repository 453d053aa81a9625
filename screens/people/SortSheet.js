import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import ChoiceList from "../../components/ui/ChoiceList.js";
import Sheet from "../../components/ui/Sheet.js";
import { SORT_MODES } from "../../domain/sorting.js";
import { selectSortMode } from "../../store/selectors.js";
import { sortChosen } from "../../store/slices/listPrefsSlice.js";

export default function SortSheet({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function handleChoose(mode) {
    dispatch(sortChosen(mode));
    onClose();
  }

  return (
    <Sheet title={t("sort.title")} onClose={onClose}>
      <ChoiceList
        label={t("sort.title")}
        choices={SORT_MODES}
        labelOf={(mode) => t(`sort.${mode}`)}
        value={useSelector(selectSortMode)}
        onChoose={handleChoose}
      />
    </Sheet>
  );
}
