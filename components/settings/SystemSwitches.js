import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { systemSwitches } from "../../services/systemSettings";
import { noticeRaised } from "../../store/slices/sessionSlice.js";
import LinkRow from "../ui/LinkRow.js";
import RowGroup from "../ui/RowGroup.js";
import Section from "../ui/Section.js";

const ICONS = { exactAlarms: "timer-outline", unusedApp: "pause-circle-outline" };

export default function SystemSwitches() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const switches = systemSwitches();
  if (switches.length === 0) return null;

  const handleFailure = () =>
    dispatch(noticeRaised({ key: "notice.systemPageMissing", isError: true }));
  return (
    <Section title={t("settings.systemSection")}>
      <RowGroup>
        {switches.map(({ name, open }) => (
          <LinkRow
            key={name}
            icon={ICONS[name]}
            title={t(`settings.${name}.title`)}
            details={[t(`settings.${name}.hint`)]}
            onPress={() => open().catch(handleFailure)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
