import { openConnection } from "@/test/sqlite";
import { createDatabase } from "./database";

const adding = (errand) => ["INSERT INTO outbox (errand) VALUES (?)", errand];
const BROKEN = adding(null);

let connection;
let database;
beforeEach(() => {
  connection = Promise.resolve(openConnection());
  database = createDatabase(connection);
});

test("a write that fails leaves nothing behind", async () => {
  await expect(database.write([], adding("lost"), BROKEN)).rejects.toThrow("NOT NULL");
  expect(await database.read("SELECT errand FROM outbox")).toEqual([]);
});

test("a write is kept when one made at the same time fails", async () => {
  await Promise.allSettled([database.write([], BROKEN), database.write([], adding("kept"))]);
  expect(await database.read("SELECT errand FROM outbox")).toEqual([{ errand: "kept" }]);
});

test("opening a database again keeps what it holds", async () => {
  await database.write([], adding("kept"));
  expect(await createDatabase(connection).read("SELECT errand FROM outbox")).toHaveLength(1);
});
