// The only file that knows react-native-draggable-flatlist. It is loaded when edit mode opens.

import { StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { scrollStyles } from "../ui/Screen.js";
import { WINDOWING } from "./PeopleList.js";

// Settles at once, so that Done straight after a drop still sees the move.
const SETTLE = { damping: 40, mass: 0.1, stiffness: 1000, overshootClamping: true };

export default function DragList({ people, renderRow, onMove }) {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList
        {...WINDOWING}
        data={people}
        renderItem={({ item, drag, isActive }) => renderRow(item, drag, isActive)}
        onDragEnd={({ from, to }) => onMove(from, to)}
        animationConfig={SETTLE}
        autoscrollThreshold={60}
        containerStyle={styles.fill}
        contentContainerStyle={scrollStyles.content}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
