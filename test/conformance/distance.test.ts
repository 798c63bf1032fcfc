import { readFileSync } from "node:fs";

import { z } from "zod";

import { getDistanceM } from "@/utils/geo/distance";

import { describeWithFixtures, getFixturePath } from "./support/fixtures";

const positionSchema = z.tuple([z.number(), z.number()]).transform(([lat, lon]) => ({ lat, lon }));

const referenceSchema = z.object({
  inverse: z.array(z.object({ from: positionSchema, to: positionSchema, greatCircleM: z.number() })).min(1),
});

describeWithFixtures("great-circle distance", () => {
  it("matches every case of the geodesic reference to a millimetre", () => {
    const { inverse } = referenceSchema.parse(
      JSON.parse(readFileSync(getFixturePath("geodesic-reference.json"), "utf8")),
    );

    const distancesM = inverse.map(({ from, to }) => getDistanceM(from, to));

    expect(distancesM).toEqual(inverse.map(({ greatCircleM }): unknown => expect.closeTo(greatCircleM, 3)));
  });
});
