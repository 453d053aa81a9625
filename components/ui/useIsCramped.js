import { useWindowDimensions } from "react-native";

import { useTextScale } from "../../theme/textScale";

const ROOMY_WIDTH = 300;

/** Whether text is so large for this screen that things side by side should be stacked. */
export const useIsCramped = () => useWindowDimensions().width / useTextScale() < ROOMY_WIDTH;
