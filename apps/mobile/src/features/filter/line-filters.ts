import { defineWorldSetting } from '../../data/store/queries/world-settings.ts';
import type { JobFilter } from '../jobs/job-filter.ts';

export type LineSortKey =
  'item' | 'need' | 'have' | 'left' | 'stacks' | 'progress' | 'who' | 'note';

export interface LineSort {
  key: LineSortKey;
  direction: 'ascending' | 'descending';
}

export interface LineFilters {
  isCompleteHidden: boolean;
  jobFilter: JobFilter;
  /** Null: list order. */
  sort: LineSort | null;
  isGrouped: boolean;
}

export const NO_FILTERS: LineFilters = {
  isCompleteHidden: false,
  jobFilter: null,
  sort: null,
  isGrouped: false,
};

/** Remembered for each list on this device. */
export const lineFiltersSetting = defineWorldSetting('lineFilters', NO_FILTERS);
