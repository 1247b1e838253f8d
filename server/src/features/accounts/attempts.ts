import type {Context} from '../../platform/context';
import type {Limit} from '../../platform/limiter';

interface Attempt {
  ip: string;
  ipLimit: Limit;
  /** The rate-limit key of the account. */
  key: string;
  limits: Limit[];
}

/**
 * A whole venue shares an IP address. So a try that the account's limit refuses
 * doesn't count against the IP's limit, and the other way round.
 */
export async function countAttempt(
  {limiter, vault}: Context,
  {ip, ipLimit, key, limits}: Attempt,
): Promise<void> {
  const ipKey = vault.digest('ip', ip).toString('hex');
  await limiter.check(ipLimit, ipKey);
  for (const limit of limits) {
    await limiter.spend(limit, key);
  }
  await limiter.spend(ipLimit, ipKey);
}
