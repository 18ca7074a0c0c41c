export const dashboard = {
  emptyTitle: 'Save a station or line with ☆',
  emptyBody:
    'Its next trains, lifts and status will be here whenever you open Liftline.',
  save: (name: string) => `Save ${name}`,
  unsave: (name: string) => `Remove ${name} from saved`,
  removed: (name: string) => `${name} removed`,
  undo: 'Undo',
  limitReached: (limit: number) =>
    `You can save up to ${limit} items. Remove one to add another.`,
  hint: 'Hold a card to reorder it. Swipe left to remove it.',
  actions: { moveUp: 'Move up', moveDown: 'Move down', remove: 'Remove' },
  missing: { station: 'Saved station', line: 'Saved line' },
  missingBody: 'No longer in Liftline’s data. Tap to remove it.',
} as const;
