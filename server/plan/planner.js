import { LRUCache } from 'lru-cache';
import { createPlannerPool } from '#planner/pool.js';

/** Every date that can be booked. */
const DATES_KEPT = 100;

/** What one instance keeps in memory of the plan, by date. All of it can be lost at no cost but time. */
export function createPlanner() {
  return {
    ...createPlannerPool(),
    plans: new LRUCache({ max: DATES_KEPT }),
    /** The state of each date when it was last searched. */
    searched: new LRUCache({ max: DATES_KEPT }),
    /** The reviews under way, and whether each has been asked for again since it began. */
    reviews: new Map(),
  };
}
