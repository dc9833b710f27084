import { RateLimiterMemory } from "rate-limiter-flexible";
import { DAY, SECOND } from "@/constants/time";

/** Counts work for each key and UTC day, in memory. */
export function createDailyLimit(limit: number) {
  const counts = new RateLimiterMemory({
    points: limit,
    duration: DAY / SECOND,
  });

  /**
   * Runs the work, or returns null when the day's limit is used up. A place is
   * taken first, so that work sent all at once cannot pass the limit, and is
   * given back unless the work succeeds.
   */
  return async function within<Result>(
    key: string,
    work: () => Promise<Result>,
  ): Promise<Result | null> {
    const keyToday = `${Math.floor(Date.now() / DAY)}:${key}`;
    const hasPlace = await counts.consume(keyToday).then(
      () => true,
      () => false,
    );

    let result: Result | null = null;
    try {
      if (hasPlace) result = await work();
      return result;
    } finally {
      if (result === null) await counts.reward(keyToday);
    }
  };
}
