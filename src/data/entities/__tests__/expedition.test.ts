import { expeditionInputSchema } from "../expedition";

function parseWithEndDate(endDate: string | null) {
  return expeditionInputSchema.safeParse({ name: "River Survey", description: "", startDate: "2027-01-11", endDate });
}

it("refuses an end date before the start date, as an error of the end date", () => {
  expect(parseWithEndDate("2027-01-10").error?.issues).toMatchObject([
    { path: ["endDate"], message: "The end date can't be before the start date" },
  ]);
});

it.each(["2027-01-11", "2027-01-12", null])("accepts the end date %s for a start on 2027-01-11", (endDate) => {
  expect(parseWithEndDate(endDate).success).toBe(true);
});
