import { EMPTY_TILE_STACK, listStackedTiles, markTileDecoded, replaceTiles, type TileStack } from "../tile-stack";

const buildTile = (key: string) => ({ key, zoom: 0, x: 0, y: 0, uri: "" });
const listKeys = (stack: TileStack) => listStackedTiles(stack).map(({ key }) => key);

const DECODED_PARENT = markTileDecoded(replaceTiles(EMPTY_TILE_STACK, [buildTile("parent")]), "parent");
const DECODING_CHILDREN = replaceTiles(DECODED_PARENT, [buildTile("left"), buildTile("right")]);

it("keeps the old tiles under the new ones while any is being decoded", () => {
  expect(listKeys(markTileDecoded(DECODING_CHILDREN, "left"))).toEqual(["parent", "left", "right"]);
});

it("drops the old tiles once every new one is decoded", () => {
  expect(listKeys(["left", "right"].reduce(markTileDecoded, DECODING_CHILDREN))).toEqual(["left", "right"]);
});

it("keeps the last picture through a second zoom that starts before the first is decoded", () => {
  expect(listKeys(replaceTiles(DECODING_CHILDREN, [buildTile("grandchild")]))).toEqual(["parent", "grandchild"]);
});
