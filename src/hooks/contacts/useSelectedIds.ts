import { useState } from 'react';

interface SelectedIds {
  selectedIds: ReadonlySet<string>;
  setSelected: (ids: readonly string[], isSelected: boolean) => void;
}

export function useSelectedIds(): SelectedIds {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  function setSelected(ids: readonly string[], isSelected: boolean): void {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      for (const id of ids) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }

  return { selectedIds, setSelected };
}
