import { toDay, typedDay } from "@/lib/days";

test("a day picked in Tokyo stays that day, though in UTC it is still the day before", () => {
  const midnightInTokyo = new Date("2007-01-07T15:00Z");

  expect(toDay(midnightInTokyo)).toBe("2007-01-08");
});

test.each(["03/04/1990", "3.4.1990", "03041990"])(
  "%s is read day first",
  (text) => {
    expect(typedDay(text, false)).toBe("1990-04-03");
  },
);

test("an American phone reads the month first", () => {
  expect(typedDay("03/04/1990", true)).toBe("1990-03-04");
});
