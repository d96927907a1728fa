import assert from "node:assert/strict";
import { test } from "node:test";
import { parseDay } from "./parseDay.js";

test("a day is read in the spellings that people use", () => {
  const spellings = [
    ...["2027-03-31", " 2027/3/31 ", "2027. 3. 31.", "20270331", "2027年3月31日"],
    ...["31.03.2027", "3/31/2027", "31 March 2027", "Mar 31st, 2027"],
  ];
  for (const text of spellings) assert.equal(parseDay(text), "2027-03-31", text);
  assert.equal(parseDay("04/04/2027"), "2027-04-04");
});

test("a day that is ambiguous or does not exist is refused", () => {
  assert.throws(() => parseDay("03/04/2027"), /could be 2027-04-03 or 2027-03-04/);
  for (const text of ["2027-02-30", "31-03-27", "2027-13-01", "2027111", "soon", ""]) {
    assert.throws(() => parseDay(text), /is not a date/, text);
  }
});
