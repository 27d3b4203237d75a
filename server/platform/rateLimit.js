import { SECOND } from '@adult-dating-chat/rules/time';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { Refusal } from './refusal.js';

/** Returns `take(key)`, which refuses once a key has used its share of the window in this process. */
export function createRateLimit(points, window, code = 'too_many_requests') {
  const limiter = new RateLimiterMemory({ points, duration: window / SECOND });
  return (key) =>
    limiter.consume(key).catch(({ msBeforeNext }) => {
      throw Object.assign(new Refusal(code), { retryAfter: Math.ceil(msBeforeNext / SECOND) });
    });
}
