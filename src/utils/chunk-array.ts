export function chunkArray<Item>(items: readonly Item[], chunkLength: number): Item[][] {
  const chunks: Item[][] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += chunkLength) {
    chunks.push(items.slice(startIndex, startIndex + chunkLength));
  }
  return chunks;
}
