export const LIMITS = {
  prepMinutes: 180,
  ownTravelMinutes: 720,
  leadMinutes: 10,
  routines: 30,
  upcomingAlarms: 200,
  favorites: 200,
  favoriteLabel: 30,
  checklistItems: 30,
  checklistText: 60,
  searchText: 200,
  keepFinishedDays: 30,
  storedBytes: 1_500_000,
} as const;

/** Counts code points, so an emoji is not counted by its halves. */
export function textLength(text: string): number {
  return Array.from(text).length;
}
