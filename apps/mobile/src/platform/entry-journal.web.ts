const KEY = 'village-planner-entry-journal';

export const journalStorage = {
  readText: () => localStorage.getItem(KEY),
  writeText: (text: string) => localStorage.setItem(KEY, text),
};
