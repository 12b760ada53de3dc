type Flight<Result> = (key: string, work: () => Promise<Result>) => Promise<Result>;

/** While the work for a key is under way, further callers get its result instead of repeating it. */
export function singleFlight<Result>(): Flight<Result> {
  const underWay = new Map<string, Promise<Result>>();
  return (key, work) => {
    const flight = underWay.get(key) ?? work().finally(() => underWay.delete(key));
    underWay.set(key, flight);
    return flight;
  };
}
