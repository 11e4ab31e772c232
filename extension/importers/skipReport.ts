import type { SkippedRecord, SkipReason } from './types';

const MAX_LABEL_COUNT = 20;

export interface SkipGroup {
  reason: SkipReason;
  count: number;
  /** Names the first few records only, so that a report stays small. */
  labels: string[];
}

export function addSkippedRecord(
  groups: SkipGroup[],
  { reason, label }: SkippedRecord,
): SkipGroup[] {
  const { count = 0, labels = [] } = groups.find((group) => group.reason === reason) ?? {};
  const hasLabelCapacity = label !== '' && labels.length < MAX_LABEL_COUNT;
  return [
    ...groups.filter((group) => group.reason !== reason),
    { reason, count: count + 1, labels: hasLabelCapacity ? [...labels, label] : labels },
  ];
}

export function countSkippedRecords(groups: SkipGroup[]): number {
  return groups.reduce((sum, { count }) => sum + count, 0);
}
