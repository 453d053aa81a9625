import { useState } from "react";

/** Edit mode's pending order, selection and deletions. Nothing here touches the store. */
export function useArrangement(initialPeople) {
  const [people, setPeople] = useState(initialPeople);
  const [selected, setSelected] = useState(() => new Set());
  const [deletedIds, setDeletedIds] = useState([]);
  const [hasMoved, setHasMoved] = useState(false);

  return {
    people,
    selected,
    deletedIds,
    hasMoved,

    /** Returns whether anyone moved. */
    move(from, to) {
      if (from === to || !people[from] || !people[to]) return false;
      const moved = [...people];
      moved.splice(to, 0, ...moved.splice(from, 1));
      setPeople(moved);
      setHasMoved(true);
      return true;
    },

    toggle(id) {
      const next = new Set(selected);
      if (!next.delete(id)) next.add(id);
      setSelected(next);
    },

    deleteSelected() {
      setPeople(people.filter((person) => !selected.has(person.id)));
      setDeletedIds([...deletedIds, ...selected]);
      setSelected(new Set());
    },
  };
}
