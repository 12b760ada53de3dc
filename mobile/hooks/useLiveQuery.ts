import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, type Query, QueryClient, useQuery } from "@tanstack/react-query";
import type { Database, Topic } from "@/database/database";
import { useServices } from "./useServices";

interface LiveQuery<Data> {
  /** A name, then every value that `read` depends on. */
  key: unknown[];
  topics: Topic[];
  read: (database: Database) => Promise<Data>;
  /** Shows the last key's data while the next loads, so that a list does not blink as one types. */
  keepsLastData?: boolean;
}

/** Reads from the database, and again after each write to its topics. Undefined while it loads. */
export function useLiveQuery<Data>(query: LiveQuery<Data>): Data | undefined {
  const { database } = useServices();
  const { data } = useQuery({
    queryKey: query.key,
    queryFn: () => query.read(database),
    meta: { topics: query.topics },
    placeholderData: query.keepsLastData ? keepPreviousData : undefined,
    // A covered screen catches up when it shows again.
    enabled: useIsFocused(),
    throwOnError: true,
  });
  return data;
}

export function createQueryClient(database: Database): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      // Nothing is cached beyond what is on screen: the database is the one truth.
      queries: { staleTime: Infinity, gcTime: 0, retry: false, networkMode: "always" },
      mutations: { gcTime: 0, networkMode: "always" },
    },
  });
  database.onChange((changed) => {
    const predicate = (query: Query): boolean =>
      ((query.meta?.topics ?? []) as Topic[]).some((topic) => changed.includes(topic));
    // A first read that is under way would otherwise count as fresh, though it began before.
    void client.cancelQueries({ predicate }).then(() => client.invalidateQueries({ predicate }));
  });
  return client;
}
