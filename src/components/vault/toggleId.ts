export function toggleId(ids: ReadonlySet<string> | null, id: string): Set<string> {
  const toggledIds = new Set(ids);
  if (!toggledIds.delete(id)) {
    toggledIds.add(id);
  }
  return toggledIds;
}
