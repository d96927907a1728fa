import { blocksOn, dateOfDay, dayOfDate, freeSlotIn, weekAround } from "./dayBlocks";

const hoursOn = (date, tz, entry) =>
  blocksOn(dayOfDate(date), tz, [entry]).map(({ from, to }) => [from / 60, to / 60]);

test("an entry in another zone is drawn where it falls, across midnight too", () => {
  const london = { weekdays: [1], start: "14:00", end: "17:00", tz: "Europe/London" };
  expect(hoursOn("2027-01-11", "Asia/Seoul", london)).toEqual([[23, 24]]);
  expect(hoursOn("2027-01-12", "Asia/Seoul", london)).toEqual([[0, 2]]);
  expect(hoursOn("2027-07-12", "Asia/Seoul", london)).toEqual([[22, 24]]);
});

test("an entry that daylight saving skips is not drawn that day", () => {
  const night = { weekdays: [0], start: "01:15", end: "01:45", tz: "Europe/London" };
  expect(hoursOn("2027-03-28", "Europe/London", night)).toEqual([]);
  expect(hoursOn("2027-04-04", "Europe/London", night)).toEqual([[1.25, 1.75]]);
});

test("a week starts on the day that it is told to", () => {
  const sunday = dayOfDate("2027-03-14");
  expect(dateOfDay(weekAround(sunday, 1)[0])).toBe("2027-03-08");
  expect(dateOfDay(weekAround(sunday, 0)[0])).toBe("2027-03-14");
});

test("a free hour is cut to fit between its neighbours", () => {
  const blocks = [
    { from: 480, to: 560 },
    { from: 590, to: 1410 },
  ];
  expect(freeSlotIn(7, blocks)).toEqual({ from: 420, to: 480 });
  expect(freeSlotIn(8, blocks)).toBeNull();
  expect(freeSlotIn(9, blocks)).toEqual({ from: 560, to: 590 });
  expect(freeSlotIn(23, blocks)).toEqual({ from: 1410, to: 1440 });
});
