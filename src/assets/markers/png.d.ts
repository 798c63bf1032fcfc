declare module "*.png" {
  /** Metro's ID of the asset, which resolves to the file for the screen's density. */
  const assetId: number;
  export default assetId;
}
