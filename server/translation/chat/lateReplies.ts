import { hash } from "node:crypto";
import { LRUCache } from "lru-cache";
import { MINUTE_MS } from "../../time";

const KEPT_FOR_MS = 5 * MINUTE_MS;
const MOST_KEPT = 2000;

type Ask = (signal: AbortSignal) => Promise<string>;
type AskPatiently = (question: unknown, page: AbortSignal, ask: Ask) => Promise<string>;

/**
 * On a slow machine one passage can outlast a whole try, so that no Retry would ever finish it.
 * When a page times out, its questions therefore run on, and the next try takes their replies.
 */
export function keepingLateReplies(): AskPatiently {
  const kept = new LRUCache<string, Promise<string>>({
    max: MOST_KEPT,
    ttl: KEPT_FOR_MS,
    ttlAutopurge: true,
  });

  return (question, page, ask) => {
    const key = hash("sha256", JSON.stringify(question));
    const unwanted = new AbortController();
    const askAfresh = (): Promise<string> => ask(unwanted.signal);
    const reply = kept.get(key)?.catch(askAfresh) ?? askAfresh();
    kept.delete(key);

    page.addEventListener("abort", () => {
      if (page.reason?.name === "TimeoutError") kept.set(key, reply);
      else unwanted.abort();
    });
    return reply;
  };
}
