import { exportFileName } from "./fileName";

const nameFor = (title) => exportFileName({ title, pageCount: 3 }, "bilingual", { from: 0, to: 2 });

test("a title cannot name another folder", () => {
  expect(nameFor("../Q1/Q2: results?")).toBe("Q1 Q2 results - Bilingual");
});

test("a long title still makes a name that file systems take", () => {
  expect(Buffer.byteLength(`${nameFor("𠮷".repeat(200))}.docx`)).toBeLessThanOrEqual(255);
});

test("brackets, which Android takes for a broken address, are left out", () => {
  expect(nameFor("[2401.1] Paper")).toBe("2401.1 Paper - Bilingual");
});
